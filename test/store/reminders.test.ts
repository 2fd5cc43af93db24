import { createBooking } from '@/rules/booking/book';
import { recordMessage } from '@/rules/message/recordMessage';
import { changePreferences } from '@/rules/settings/preferences';
import { askReminderPermission, readReminderPermission } from '@/store/reminderPermission';
import { keepRemindersScheduled, remindersWanted } from '@/store/reminderSchedule';
import { perform, replaceSalon } from '@/store/salonThunks';

import { createSalon } from '../support/salon';
import { createTestServices, launchStore } from '../support/services';
import { addVisitor } from '../support/visits';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => jest.runAllTimersAsync();

async function launch(desk, notifications = {}) {
  const services = createTestServices({ notifications });
  const { dispatch } = await launchStore(services, desk.salon);
  dispatch(keepRemindersScheduled());
  await settle();
  return { ...services, dispatch, pending: () => services.reminders.phone.pending };
}

function salonWithOneOverdue(settings = {}) {
  const desk = createSalon(settings);
  return Object.assign(desk, { client: addVisitor(desk, {}, [30]) });
}

test('each day of a month has its own counts, and a day with none is skipped', async () => {
  const desk = createSalon();
  addVisitor(desk, { name: 'Ana' }, [8]);
  addVisitor(desk, { name: 'Bia', birthday: '03-30' }, [2]);
  desk.addClient({ name: '$& {{count}} $t(common.add)', birthday: '03-12' });
  const { pending } = await launch(desk);

  const bodies = Object.fromEntries(pending().map(({ at, body }) => [at, body]));
  expect(Object.keys(bodies).slice(0, 2)).toEqual(['2027-03-12T10:00', '2027-03-24T10:00']);
  expect(pending()).toHaveLength(17);
  expect(bodies).toMatchObject({
    '2027-03-12T10:00': 'Birthday today: $& {{count}} $t(common.add)',
    '2027-03-29T10:00': '1 client is overdue',
    '2027-03-30T10:00': '2 clients are overdue · Birthday today: Bia',
    '2027-04-08T10:00': '2 clients are overdue',
  });
});

test('a salon too large for one turn is counted whole', async () => {
  const desk = createSalon();
  for (let count = 0; count < 450; count++)
    addVisitor(desk, { name: 'A', birthday: '03-10' }, [30]);
  const { pending } = await launch(desk);
  expect(pending()[0].body).toBe('450 clients are overdue · Birthdays today: A, A, A +447');
});

test('a booking silences her days, after the tap and not during it', async () => {
  const desk = salonWithOneOverdue();
  const { dispatch, pending } = await launch(desk);
  const presetIds = [desk.service('care').presetId];
  await dispatch(
    perform(createBooking, { clientId: desk.client.id, start: '2027-04-20T10:00', presetIds }),
  );
  expect(pending()).toHaveLength(30);
  await settle();
  expect(pending()).toEqual([]);
});

test('leaving the app rebuilds them at once, since timers stop in the background', async () => {
  const { dispatch, pending } = await launch(salonWithOneOverdue());
  await dispatch(perform(changePreferences, { reminderTime: '07:30' }));
  dispatch(remindersWanted({ isLeaving: true }));
  await jest.advanceTimersByTimeAsync(0);
  expect(pending()[0].at).toBe('2027-03-11T07:30');
  expect(pending()).toHaveLength(30);
});

test('the phone is left alone when nothing that it says has changed, until she returns', async () => {
  const desk = salonWithOneOverdue();
  const { dispatch, reminders } = await launch(desk);
  await dispatch(perform(recordMessage, { clientId: desk.client.id }));
  await settle();
  expect(reminders.schedule).toHaveBeenCalledTimes(1);
  dispatch(remindersWanted({ isLeaving: false }));
  await settle();
  expect(reminders.schedule).toHaveBeenCalledTimes(2);
});

test('a restore brings the other salon’s reminders, in its language', async () => {
  const { dispatch, pending } = await launch(createSalon());
  await dispatch(replaceSalon(salonWithOneOverdue({ language: 'ko' }).salon));
  await settle();
  expect(pending()[0]).toEqual({
    at: '2027-03-10T10:00',
    title: '오늘 챙길 고객',
    body: '재방문 대상 고객 1명',
  });
});

test('a failed hand-over is made good by the next change of any kind', async () => {
  const desk = salonWithOneOverdue();
  const { dispatch, reminders, pending } = await launch(desk);
  reminders.schedule.mockRejectedValueOnce(new Error('Busy'));
  await dispatch(perform(changePreferences, { reminderTime: '18:00' }));
  await settle();
  expect(pending()[0].at).toBe('2027-03-10T10:00');
  await dispatch(perform(recordMessage, { clientId: desk.client.id }));
  await settle();
  expect(pending()[0].at).toBe('2027-03-10T18:00');
});

test('nothing is asked at launch, and a yes schedules them', async () => {
  const { dispatch, reminders, pending } = await launch(salonWithOneOverdue(), {
    permission: 'undecided',
  });
  expect(reminders.askPermission).not.toHaveBeenCalled();
  expect(reminders.schedule).not.toHaveBeenCalled();
  expect(await dispatch(askReminderPermission())).toBe('granted');
  await settle();
  expect(pending()).toHaveLength(30);
});

test('a no is remembered on a phone that cannot tell it from never having asked', async () => {
  const { dispatch } = await launch(createSalon(), {
    permission: 'undecided',
    answer: 'undecided',
  });
  expect(await dispatch(readReminderPermission())).toBe('undecided');
  await dispatch(askReminderPermission());
  expect(await dispatch(readReminderPermission())).toBe('denied');
});
