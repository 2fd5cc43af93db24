import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';

import { applyChanges, type Change } from '@/rules/salon/changes';
import type { Salon } from '@/types/salon';

const EVENT_PREFIX = 'salon/';

type SalonEvent = UnknownAction & { payload: readonly Change[] };

/** One thing she did, such as `salon/checkedOut`, with everything that it changes. */
export const salonEvent = (event: string, changes: readonly Change[]): SalonEvent => ({
  type: EVENT_PREFIX + event,
  payload: changes,
});

export const isSalonEvent = (action: UnknownAction): action is SalonEvent =>
  action.type.startsWith(EVENT_PREFIX);

/** A whole salon is in place, from storage or a backup; on a fresh install there is none. */
export const salonOpened = createAction<Salon | undefined>('storage/salonOpened');

// A plain reducer: Immer would walk and freeze every row of a long history at launch.
export const createSalonReducer =
  (fresh: Salon): Reducer<Salon> =>
  (salon = fresh, action) => {
    if (salonOpened.match(action)) return action.payload ?? fresh;
    return isSalonEvent(action) ? applyChanges(salon, action.payload) : salon;
  };
