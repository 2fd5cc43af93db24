import { holdsWork } from '@/rules/backup/summary';
import { dayOf } from '@/utils/days';

import type { AppThunk } from '../createStore';
import { copySalon, listCopies, pruneCopies } from './deviceCopies';
import { exclusively, launchOf } from './launch';
import { sweepPhotos } from './photoSweep';

/** Takes today's copy unless there is one, then clears away old copies and unused photos. */
export const keepDailyCopy = (): AppThunk =>
  exclusively(async (dispatch, getState, services) => {
    const { salon, storage } = getState();
    if (storage.phase !== 'open' || !salon.settings.onboardedAt) return;

    const today = dayOf(services.clock.now());
    const launchDay = (launchOf(services.repository).day ??= today);
    const latest = (await listCopies(services.files)).find(({ kind }) => kind === 'daily');
    try {
      // Copies of an empty salon would only push out the ones worth having.
      if (holdsWork(salon) && !latest?.takenAt.startsWith(today)) {
        await copySalon('daily', salon, services);
      }
    } finally {
      // A phone too full for the copy needs the clearing most.
      await dispatch(sweepPhotos(await pruneCopies(services), launchDay));
    }
  });
