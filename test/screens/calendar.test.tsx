import { act, fireEvent } from 'expo-router/testing-library';

import { addTimeOff } from '@/rules/booking/timeOff';
import { allRows } from '@/rules/salon/queries';

import { createBookingFixture, createHours } from '../support/bookings';
import { pickDateTime, renderApp, screen, tap } from '../support/renderApp';

const TODAY = '2027-03-10';

const renderCalendar = (fixture = createBookingFixture(), url = '/calendar') =>
  renderApp({ salon: fixture.salon, now: fixture.now, url });

const getButton = (name) => screen.getByRole('button', { name });

describe('the day view', () => {
  test('a slot opens the form with its start and the selected services', async () => {
    const fixture = createBookingFixture();
    const { router } = await renderCalendar(fixture);
    await tap('Gel Art', 'checkbox');
    await tap('Next day');
    await tap('19:30 – 21:00');
    expect(router.getSearchParams()).toEqual({
      start: '2027-03-11T19:30',
      presetIds: fixture.getPreset('gelArt').id,
    });
  });

  test('an elapsed slot is bookable but not counted as free', async () => {
    await renderCalendar(createBookingFixture({ now: `${TODAY}T19:10` }));
    expect(getButton('19:00 – 20:00, already past')).toBeEnabled();
    expect(screen.getByText('2 free slots of 1 h')).toBeOnTheScreen();
  });

  test('a closed day links to the business hours', async () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '21:00', [6]) });
    const { router } = await renderCalendar(fixture, '/calendar?day=2027-03-14');
    await tap('Change business hours');
    expect(router.getPathname()).toBe('/hours');
  });

  test('an invalid day parameter falls back to today', async () => {
    await renderCalendar(createBookingFixture(), '/calendar?day=2027-02-30');
    expect(screen.getByText('Wed, Mar 10')).toBeOnTheScreen();
  });

  test('it moves to the next day at midnight', async () => {
    const { services } = await renderCalendar();
    services.clock.set('2027-03-11T00:00');
    await act(async () => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Thu, Mar 11')).toBeOnTheScreen();
  });

  test('a selected day expires at midnight', async () => {
    const { services } = await renderCalendar();
    await pickDateTime('Go to date', '2027-04-02');
    services.clock.set('2027-03-11T08:00');
    await act(async () => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Thu, Mar 11')).toBeOnTheScreen();
  });

  test('sharing a day with no free time shows a message instead of the share sheet', async () => {
    const { services } = await renderCalendar(createBookingFixture({ now: `${TODAY}T20:30` }));
    await tap('Share free times');
    expect(screen.getByText('No free times left on this day.')).toBeOnTheScreen();
    expect(services.sharing.shareText).not.toHaveBeenCalled();
  });

  test('shared free times use the message language', async () => {
    const fixture = createBookingFixture({ now: `${TODAY}T19:45`, messageLanguage: 'ko' });
    const { services } = await renderCalendar(fixture);
    await tap('Share free times');
    expect(services.sharing.shareText).toHaveBeenCalledWith('3월 10일 수요일\n20:00');
  });
});

describe('the week view', () => {
  test('a block is named with its status and opens its booking', async () => {
    const fixture = createBookingFixture();
    const { id } = fixture.addBooking(fixture.client, '2027-03-08T14:00', { status: 'noShow' });
    const { router } = await renderCalendar(fixture);
    await tap('Week', 'radio');
    await tap('Minji Kim, Mon, Mar 8 14:00 – 15:00, No-show');
    expect(router.getPathname()).toBe(`/booking/${id}`);
  });

  test('the touch position selects the slot', async () => {
    const { router } = await renderCalendar();
    await tap('Week', 'radio');
    fireEvent(getButton(/^Book Fri, Mar 12/), 'pressIn', { nativeEvent: { locationY: 160 } });
    await tap(/^Book Fri, Mar 12/);
    expect(router.getSearchParams().start).toBe('2027-03-12T11:30');
  });
});

describe('the time off form', () => {
  const DENTIST = { label: 'Dentist', firstDay: TODAY, lastDay: TODAY };

  async function renderTimeOff(fixture = createBookingFixture()) {
    const { stored } = await renderCalendar(fixture, '/time-off');
    return async () => allRows((await stored()).timeOff);
  }

  test('moves the end when the start passes it', async () => {
    const getStoredTimeOff = await renderTimeOff();
    await tap('Add time off');
    await pickDateTime('From', '15:30');
    await tap('Save');
    expect(await getStoredTimeOff()).toMatchObject([{ hours: { from: '15:30', to: '16:30' } }]);
  });

  test('shows an error for an end before the start', async () => {
    const getStoredTimeOff = await renderTimeOff();
    await tap('Add time off');
    await pickDateTime('Until', '11:00');
    await tap('Save');
    expect(screen.getByText('It must end after it starts.')).toBeOnTheScreen();
    expect(await getStoredTimeOff()).toEqual([]);
  });

  test('saves only the selected weekdays', async () => {
    const getStoredTimeOff = await renderTimeOff();
    await tap('Add time off');
    await tap('Weekly', 'radio');
    await tap('Sat', 'checkbox');
    await tap('Sun', 'checkbox');
    await tap('Save');
    expect(await getStoredTimeOff()).toMatchObject([{ weekdays: [0, 1, 2, 3, 4] }]);
  });

  test('offers Undo after deleting', async () => {
    const fixture = createBookingFixture();
    const timeOff = fixture.run(addTimeOff, DENTIST);
    const getStoredTimeOff = await renderTimeOff(fixture);
    await tap(/Dentist/);
    await tap('Delete');
    expect(await getStoredTimeOff()).toEqual([]);
    await tap('Undo');
    expect(await getStoredTimeOff()).toEqual([timeOff]);
  });
});

describe('"New booking" in the speed dial', () => {
  async function openNewBooking() {
    await tap('Quick add');
    await tap('New booking', 'menuitem');
  }

  test('starts on the day shown in the calendar', async () => {
    const { router } = await renderCalendar();
    await tap('Next day');
    await openNewBooking();
    expect(router.getPathnameWithParams()).toBe('/booking/new?day=2027-03-11');
  });

  test('ignores the calendar day on another tab', async () => {
    const { router } = await renderCalendar();
    await tap('Next day');
    await tap('Home', 'tab');
    await openNewBooking();
    expect(router.getPathnameWithParams()).toBe('/booking/new');
  });
});
