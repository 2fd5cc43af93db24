import type { UnknownAction } from '@reduxjs/toolkit';

import type { AnalyticsEvent } from '@/services/analytics';

import type { AppThunk } from './createStore';
import { faultOccurred } from './faults';
import { addAppListener } from './listeners';

/** Sends nothing unless she has opted in. An event that does not get through is dropped. */
export const track =
  (event: AnalyticsEvent): AppThunk =>
  async (_dispatch, getState, { analytics }) => {
    if (getState().salon.settings.analyticsOptIn)
      await analytics.send(event).catch(() => undefined);
  };

function eventOf(action: UnknownAction): AnalyticsEvent | undefined {
  if (action.type === 'salon/checkedOut') return { name: 'booking_completed' };
  if (action.type === 'salon/backedUp') return { name: 'backup_done' };
  if (!faultOccurred.match(action)) return undefined;
  // Any code can set an error's name, so only what looks like a class name is passed on.
  return { name: 'error', kind: /^[A-Za-z]{1,60}$/.exec(action.payload)?.[0] ?? 'Unknown' };
}

/** Dispatching this returns the function that stops the tracking. */
export const trackActions = () =>
  addAppListener({
    predicate: (action) => eventOf(action) !== undefined,
    effect: (action, { dispatch }) => dispatch(track(eventOf(action) as AnalyticsEvent)),
  });
