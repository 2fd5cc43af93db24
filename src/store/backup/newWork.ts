import { markBackedUp } from '@/rules/backup/summary';
import type { LocalTime } from '@/types/primitives';

import type { AppThunk } from '../createStore';
import { addAppListener } from '../listeners';
import { isSalonEvent } from '../salonSlice';
import { perform } from '../salonThunks';
import { fullyBackedUpNote } from './notes';

// The note only decides whether Home mentions backups, so failing to keep it stops nothing.
const ignore = () => undefined;

/** For once the backup is known to have arrived. */
export const recordBackup =
  (createdAt: LocalTime): AppThunk =>
  async (dispatch, _getState, { deviceNotes }) => {
    await fullyBackedUpNote.write(deviceNotes, createdAt).catch(ignore);
    await dispatch(perform(markBackedUp, createdAt));
  };

const noteNewWork: AppThunk = (_dispatch, _getState, { deviceNotes }) =>
  fullyBackedUpNote.erase(deviceNotes).catch(ignore);

/** Dispatching this returns the function that stops the watching. */
export const watchForNewWork = () =>
  addAppListener({
    predicate: (action) =>
      isSalonEvent(action) && action.payload.some(({ kind }) => kind !== 'settings'),
    effect: (_action, { dispatch }) => dispatch(noteNewWork),
  });

export const hasNewWork =
  (): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState, { deviceNotes }) => {
    const noted = await fullyBackedUpNote.read(deviceNotes).catch(ignore);
    return !noted || noted !== getState().salon.settings.lastBackupAt;
  };
