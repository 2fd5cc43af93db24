import { act, fireEvent, within } from 'expo-router/testing-library';

import { addTimeOff } from '@/rules/booking/timeOff';
import { removeRow } from '@/rules/salon/changes';
import { allRows } from '@/rules/salon/queries';

import { createBookingFixture } from '../support/bookings';
import { renderApp, screen, tap, type } from '../support/renderApp';
import { addVisitor } from '../support/visits';

const TODAY = '2027-03-10';
const START = `${TODAY}T10:00`;

async function renderRoute(fixture, url) {
  const app = await renderApp({ salon: fixture.salon, url });
  return { ...app, getStoredBookings: async () => allRows((await app.stored()).bookings) };
}

describe('the booking form', () => {
  function renderFilledForm(fixture = createBookingFixture(), start = START) {
    const { clientId, presetIds } = fixture.createRequest(start);
    const query = `start=${start}&clientId=${clientId}&presetIds=${presetIds}`;
    return renderRoute(fixture, `/booking/new?${query}`);
  }

  test('prefills the selected client’s last services', async () => {
    const fixture = createBookingFixture();
    addVisitor(fixture, { name: 'Ana' }, [21], { services: [fixture.service('gelArt')] });
    await renderRoute(fixture, '/booking/new');
    await tap(/Ana/);
    expect(screen.getByRole('checkbox', { name: /Gel Art/ })).toBeChecked();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('70000');
  });

  test('shows the selected client’s cautions', async () => {
    const fixture = createBookingFixture();
    const { id } = fixture.addClient({ cautionTags: ['HEMA allergy'] });
    await renderRoute(fixture, `/booking/new?clientId=${id}`);
    expect(screen.getByText('HEMA allergy')).toBeOnTheScreen();
  });

  test('keeps a typed discount when a service is added', async () => {
    const { getStoredBookings } = await renderFilledForm();
    await type('Price', '45,000');
    await tap(/Removal/, 'checkbox');
    await tap('Save');
    expect(await getStoredBookings()).toMatchObject([{ price: 60_000, durationMin: 90 }]);
  });

  test('ignores invalid parameters and asks for each missing value', async () => {
    const url = '/booking/new?start=soon&clientId=unknown&presetIds=unknown&day=13';
    await renderRoute(createBookingFixture(), url);
    await tap('Save');
    expect(screen.getAllByText('Choose a client.')[0]).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one service.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a start time.')).toBeOnTheScreen();
  });

  test('"Choose a time" sets a start on the linked day', async () => {
    const fixture = createBookingFixture();
    const clientId = fixture.addClient().id;
    const presetId = fixture.getPreset('basicGel').id;
    const url = `/booking/new?day=2027-03-12&clientId=${clientId}&presetIds=${presetId}`;
    const { getStoredBookings } = await renderRoute(fixture, url);
    await tap('Choose a time');
    await tap('14:00 – 15:00', 'radio');
    await tap('Save');
    expect(await getStoredBookings()).toMatchObject([{ start: '2027-03-12T14:00' }]);
  });

  test('shows a field error for a negative price', async () => {
    const { getStoredBookings } = await renderFilledForm();
    await type('Price', '-5');
    await tap('Save');
    expect(screen.getByText(/Enter an amount like/)).toBeOnTheScreen();
    expect(await getStoredBookings()).toEqual([]);
  });

  test('offers the nearest free slot for an overlap', async () => {
    const fixture = createBookingFixture();
    fixture.createBooking(START);
    const { getStoredBookings } = await renderFilledForm(fixture, `${TODAY}T10:30`);
    expect(screen.getByText('Overlaps Minji Kim, 10:00 – 11:00.')).toBeOnTheScreen();
    await tap('Use 11:00');
    await tap('Save');
    expect(await getStoredBookings()).toMatchObject([
      { start: START },
      { start: `${TODAY}T11:00` },
    ]);
  });

  test('reports no overlap with its own booking while the write is pending', async () => {
    const { services } = await renderFilledForm();
    const setMany = jest.spyOn(services.storage, 'setMany').mockReturnValue(new Promise(() => {}));
    await tap('Save');
    expect(setMany).toHaveBeenCalled();
    expect(screen.queryByText(/Overlaps/)).toBeNull();
  });

  test('asks before discarding a typed note', async () => {
    await renderRoute(createBookingFixture(), '/calendar');
    await tap('10:00 – 11:00');
    await type('Note', 'Bringing a photo');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByDisplayValue('Bringing a photo')).toBeOnTheScreen();
  });
});

describe('the booking screen', () => {
  function renderBooking(details = {}, fixture = createBookingFixture()) {
    const { id } = fixture.addBooking(fixture.client, START, details);
    return renderRoute(fixture, `/booking/${id}`);
  }

  test('shows an edit after it is saved', async () => {
    await renderBooking();
    await tap('Edit booking');
    await tap(/Removal/, 'checkbox');
    await tap('Save');
    expect(screen.getByLabelText('Total ₩65,000')).toBeOnTheScreen();
  });

  test('flags the client after a no-show', async () => {
    await renderBooking();
    await tap('No-show');
    expect(screen.getByText('1 no-show')).toBeOnTheScreen();
  });

  test('offers Undo after a cancellation', async () => {
    const { getStoredBookings } = await renderBooking();
    await tap('Cancel booking');
    expect(await getStoredBookings()).toMatchObject([{ status: 'cancelled' }]);
    await tap('Undo');
    expect(await getStoredBookings()).toMatchObject([{ status: 'booked' }]);
  });

  test('asks for a new time when reinstating into a taken one', async () => {
    const fixture = createBookingFixture();
    fixture.addBooking(fixture.addClient({ name: 'Ana' }), START);
    const { getStoredBookings } = await renderBooking({ status: 'cancelled' }, fixture);
    await tap('Reinstate');
    await tap('14:00 – 15:00', 'radio');
    const sheet = within(screen.getByLabelText('Move booking'));
    await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Reinstate' })));
    const expected = { status: 'booked', start: `${TODAY}T14:00` };
    expect((await getStoredBookings()).at(-1)).toMatchObject(expected);
  });

  test('warns when time off covers the booking', async () => {
    const fixture = createBookingFixture();
    fixture.run(addTimeOff, { label: 'Holiday', firstDay: TODAY, lastDay: TODAY });
    await renderBooking({}, fixture);
    expect(screen.getByText(/You’re off then: Holiday/)).toBeOnTheScreen();
  });

  test('edits the note of a completed booking', async () => {
    await renderBooking({ status: 'completed' });
    await tap('Edit note');
    await type('Note', 'Shorter next time');
    await tap('Save');
    expect(screen.getByText('Shorter next time')).toBeOnTheScreen();
  });

  test('offers no rebooking for a deleted client', async () => {
    const fixture = createBookingFixture();
    fixture.apply(removeRow('clients', fixture.client));
    await renderBooking({ status: 'completed' }, fixture);
    expect(screen.getByText('Deleted client')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rebook' })).toBeNull();
  });

  test.each(['/booking/unknown', '/booking/unknown/edit'])('%s shows Not found', async (url) => {
    await renderRoute(createBookingFixture(), url);
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });
});
