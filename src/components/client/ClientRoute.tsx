import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { useRow } from '@/hooks/useSalon';
import type { Client } from '@/types/client';

import { MissingScreen } from '../layout/MissingScreen';

/** Shows a screen for the client whose id is in the address. */
export function ClientRoute({ screen: Shown }: { screen: ComponentType<{ client: Client }> }) {
  const client = useRow('clients', useLocalSearchParams<{ id: string }>().id);
  return client ? <Shown key={client.id} client={client} /> : <MissingScreen />;
}
