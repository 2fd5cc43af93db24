import type { ReminderPermission } from '@/services/reminders';

import type { AppThunk } from './createStore';
import { remindersWanted } from './reminderSchedule';

const ASKED_NOTE = 'reminderPermissionAsked';

/** Once she has been asked on this phone, anything short of a yes is a no. */
export const readReminderPermission =
  (): AppThunk<Promise<ReminderPermission>> =>
  async (_dispatch, _getState, { reminders, deviceNotes }) => {
    const permission = await reminders.permission();
    if (permission !== 'undecided') return permission;
    const { [ASKED_NOTE]: wasAsked } = await deviceNotes.getMany([ASKED_NOTE]);
    return wasAsked ? 'denied' : 'undecided';
  };

export const askReminderPermission =
  (): AppThunk<Promise<ReminderPermission>> =>
  async (dispatch, _getState, { reminders, deviceNotes }) => {
    await reminders.askPermission();
    dispatch(remindersWanted({ isLeaving: false }));
    await deviceNotes.setMany({ [ASKED_NOTE]: 'yes' });
    return dispatch(readReminderPermission());
  };
