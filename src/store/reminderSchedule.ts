import { addListener, createAction } from '@reduxjs/toolkit';

import { loadLanguage } from '@/i18n';
import { reminderText } from '@/i18n/reminderText';
import { reminderRange, startForecast } from '@/rules/followUp/forecast';
import { allRows } from '@/rules/salon/queries';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf } from '@/utils/days';

import type { AppDispatch, AppState, AppThunk } from './createStore';
import { faultOccurred } from './faults';

/** Long enough for the screen that made a change to have finished moving. */
const QUIET_MS = 800;

/** A few milliseconds' work, after which a waiting tap goes first. */
const CLIENTS_PER_TURN = 200;

/** `isLeaving` skips every wait, because timers stop once the app is in the background. */
export const remindersWanted = createAction<{ isLeaving: boolean }>('reminders/wanted');

const inputsOf = ({ salon, now }: AppState) => [
  salon.clients,
  salon.bookings,
  salon.settings.reminderTime,
  salon.settings.language,
  dayOf(now),
];

async function planReminders(salon: Salon, now: LocalTime, giveWay: () => Promise<void>) {
  const { language, reminderTime } = salon.settings;
  const forecast = startForecast(salon, reminderRange(now, reminderTime));
  const clients = allRows(salon.clients);
  for (let from = 0; from < clients.length; from += CLIENTS_PER_TURN) {
    forecast.count(clients.slice(from, from + CLIENTS_PER_TURN));
    await giveWay();
  }
  const days = forecast.busyDays();
  const t = await loadLanguage(language);
  return {
    channelName: t('followUps.reminder.title'),
    reminders: days.map((each) => ({
      at: `${each.day}T${reminderTime}`,
      ...reminderText(t, each),
    })),
  };
}

/**
 * A notification's text is fixed when it is scheduled, so each day has its own, and all are worked
 * out again after any change that could alter one. Returns a function that stops this.
 */
export const keepRemindersScheduled =
  (): AppThunk<() => void> =>
  (dispatch, getState, { clock, reminders }) => {
    let onPhone: string | undefined;
    let lastTurn = Promise.resolve();

    async function handOver(plan: Awaited<ReturnType<typeof planReminders>>) {
      const wanted = JSON.stringify(plan);
      if (wanted === onPhone) return;
      onPhone = undefined;
      await reminders.schedule(plan.reminders, plan.channelName);
      onPhone = wanted;
    }

    const stop = (dispatch as AppDispatch)(
      addListener.withTypes<AppState, AppDispatch>()({
        predicate(action, state, previous) {
          const before = inputsOf(previous);
          return (
            remindersWanted.match(action) || inputsOf(state).some((part, at) => part !== before[at])
          );
        },
        async effect(action, { cancelActiveListeners, delay, pause, signal }) {
          cancelActiveListeners();
          const isLeaving = remindersWanted.match(action) && action.payload.isLeaving;
          // While she was away the phone may have changed time zone, or dropped what was pending.
          if (remindersWanted.match(action) && !isLeaving) onPhone = undefined;
          const wait = (ms: number) => (isLeaving ? pause(Promise.resolve()) : delay(ms));
          try {
            await wait(QUIET_MS);
            if ((await pause(reminders.permission())) !== 'granted') return;
            const plan = await pause(planReminders(getState().salon, clock.now(), () => wait(0)));
            // One at a time, or an older plan could land on top of a newer one.
            const turn = lastTurn.then(() => handOver(plan));
            lastTurn = turn.catch(() => undefined);
            await turn;
          } catch (error) {
            if (!signal.aborted) dispatch(faultOccurred(error));
          }
        },
      }),
    );
    dispatch(remindersWanted({ isLeaving: false }));
    return () => stop({ cancelActive: true });
  };
