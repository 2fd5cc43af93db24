import { createBooking } from '@/rules/booking/book';
import { addTimeOff } from '@/rules/booking/timeOff';
import { allRows } from '@/rules/salon/queries';
import { perform } from '@/store/salonThunks';

import { createBookingFixture } from '../support/bookings';
import { createTestServices, launchStore } from '../support/services';

const DAY = '2027-03-10';

async function createStoreFixture() {
  const fixture = createBookingFixture();
  fixture.createBooking(`${DAY}T10:00`);
  fixture.run(addTimeOff, { label: '', firstDay: DAY, hours: { from: '12:00', to: '13:00' } });
  const services = createTestServices();
  const store = await launchStore(services, fixture.salon);
  return {
    dispatchBooking: (time) =>
      store.dispatch(perform(createBooking, fixture.createRequest(`${DAY}T${time}`))),
    async getTimesAfterRestart() {
      const { salon } = (await launchStore(services)).getState();
      return allRows(salon.bookings).map(({ start }) => start.slice(-5));
    },
  };
}

test.each([
  ['10:30', 'overlap'],
  ['20:30', 'outsideHours'],
  ['12:30', 'timeOff'],
])('the store refuses a booking at %s with %s and saves nothing', async (time, code) => {
  const { dispatchBooking, getTimesAfterRestart } = await createStoreFixture();
  expect((await dispatchBooking(time)).refusal.code).toBe(code);
  expect(await getTimesAfterRestart()).toEqual(['10:00']);
});

test('two concurrent requests for one slot save one booking', async () => {
  const { dispatchBooking, getTimesAfterRestart } = await createStoreFixture();
  await Promise.all([dispatchBooking('15:00'), dispatchBooking('15:00')]);
  expect(await getTimesAfterRestart()).toEqual(['10:00', '15:00']);
});
