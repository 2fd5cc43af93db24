import type { Outcome, Rule } from '@/rules/salon/rule';
import type { Salon } from '@/types/salon';
import { dayOf } from '@/utils/days';

import type { AppThunk } from './createStore';
import { salonEvent, salonOpened } from './salonSlice';
import { loadFailed, saveFailed, saveSucceeded } from './storageSlice';

export const openSalon =
  (): AppThunk =>
  async (dispatch, _getState, { repository }) => {
    const stored = await repository.open();
    if (stored.state === 'failed') dispatch(loadFailed(stored.failure));
    else dispatch(salonOpened(stored.state === 'found' ? stored.salon : undefined));
  };

/** Never rejects: a failure shows as `hasUnsavedWork` until a later save succeeds. */
export const saveSalon =
  (): AppThunk =>
  async (dispatch, getState, { repository }) => {
    if (getState().storage.phase !== 'open') return;
    const outcome = await repository
      .inTurn((write) => write(getState().salon))
      .then(
        () => saveSucceeded(),
        () => saveFailed(),
      );
    dispatch(outcome);
  };

/**
 * Runs a rule on the salon as it is now and resolves after the save. Deciding and applying happen
 * in one synchronous step, so the second of two quick taps sees what the first one did.
 */
export const perform =
  <Input, Value, Refusal>(
    rule: Rule<Input, Value, Refusal>,
    input: NoInfer<Input>,
  ): AppThunk<Promise<Outcome<Value, Refusal>>> =>
  async (dispatch, getState, { clock, newId }) => {
    const { salon, storage } = getState();
    if (storage.phase !== 'open') throw new Error('Writing is off until the salon is open');
    const now = clock.now();
    const outcome = rule(salon, input, { now, today: dayOf(now), newId });
    if (outcome.ok && outcome.changes.length > 0) {
      dispatch(salonEvent(outcome.event, outcome.changes));
      await dispatch(saveSalon());
    }
    return outcome;
  };

/** Swaps in a whole salon once it is stored. If the write fails this rejects and nothing changes. */
export const replaceSalon =
  (salon: Salon): AppThunk =>
  async (dispatch, _getState, { repository }) => {
    try {
      await repository.inTurn(async (write) => {
        await write(salon);
        dispatch(salonOpened(salon));
      });
    } catch (error) {
      // The failed write may have landed all the same, so put the open salon back over it.
      await dispatch(saveSalon());
      throw error;
    }
  };
