import { holdsWork } from '@/rules/backup/summary';
import type { Work } from '@/services/backup';
import { dayOf } from '@/utils/days';

import type { AppThunk } from '../createStore';
import { listCopies, pruneCopies, writeSalonCopy } from './deviceCopies';
import { getLaunchState, runExclusively } from './launch';
import { sweepPhotos } from './photoSweep';

/** Once a day: writes a copy, then removes expired copies and unreferenced photos. */
export const ensureDailyCopy = (): AppThunk =>
  runExclusively(async (dispatch, getState, services) => {
    const { salon, storage } = getState();
    if (storage.phase !== 'open' || !salon.settings.onboardedAt) return;

    const today = dayOf(services.clock.now());
    const launch = getLaunchState(services.repository);
    launch.day ??= today;
    const latest = (await listCopies(services.files)).find(({ kind }) => kind === 'daily');
    if (latest && dayOf(latest.takenAt) === today) return;

    const work: Work = { signal: new AbortController().signal, onProgress: () => undefined };
    try {
      // Copies of an empty salon would evict the useful ones.
      if (holdsWork(salon)) await writeSalonCopy('daily', salon, work, services);
    } finally {
      // Runs after a failed copy too, since a full disk is the likely cause.
      await dispatch(sweepPhotos(await pruneCopies(services), launch.day, work));
    }
  });
