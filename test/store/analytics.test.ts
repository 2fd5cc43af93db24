import { checkOut } from '@/rules/ledger/sale';
import { trackActions } from '@/store/analytics';
import { recordBackup } from '@/store/backup/newWork';
import { faultOccurred } from '@/store/faults';
import { perform } from '@/store/salonThunks';

import { createSalon, NOW } from '../support/salon';
import { createTestServices, launchStore } from '../support/services';

const fixture = createSalon();
const booking = fixture.addBooking(fixture.addClient(), '2027-03-10T10:00');

/** Returns the events that dispatching `action` sends. */
async function collectEvents(
  action,
  { analyticsOptIn = true, send = jest.fn(async () => undefined) } = {},
) {
  const salon = { ...fixture.salon, settings: { ...fixture.salon.settings, analyticsOptIn } };
  const { dispatch } = await launchStore(createTestServices({ analytics: { send } }), salon);
  dispatch(trackActions());
  await dispatch(action);
  await new Promise(setImmediate);
  return send.mock.calls.flat();
}

test('analytics is off by default', () => {
  expect(fixture.salon.settings.analyticsOptIn).toBe(false);
});

test('nothing is sent without opting in', async () => {
  expect(await collectEvents(recordBackup(NOW), { analyticsOptIn: false })).toEqual([]);
});

test('a checkout sends booking_completed without ids or amounts', async () => {
  const action = perform(checkOut, { bookingId: booking.id, method: 'cash' });
  expect(await collectEvents(action)).toEqual([{ name: 'booking_completed' }]);
});

test('a backup sends backup_done', async () => {
  expect(await collectEvents(recordBackup(NOW))).toEqual([{ name: 'backup_done' }]);
});

test('an error sends its class name and not its message', async () => {
  const action = faultOccurred(new TypeError('Minji Kim is not a function'));
  expect(await collectEvents(action)).toEqual([{ name: 'error', kind: 'TypeError' }]);
});

test('an error name that is not a class name is withheld', async () => {
  const action = faultOccurred(Object.assign(new Error(), { name: 'Minji Kim 010-1234-5678' }));
  expect(await collectEvents(action)).toEqual([{ name: 'error', kind: 'Unknown' }]);
});

test('a failed event is not retried', async () => {
  const send = jest.fn().mockRejectedValue(new Error('Offline'));
  expect(await collectEvents(recordBackup(NOW), { send })).toHaveLength(1);
});
