import type { KeyValueStorage } from '@/services/storage';
import { createSalonRepository } from '@/store/persistence/repository';
import type { Salon } from '@/types/salon';

/** Replaces whatever `storage` holds with `salon`. */
export const storeSalon = (storage: KeyValueStorage, salon: Salon) =>
  createSalonRepository(storage).inTurn((write) => write(salon));
