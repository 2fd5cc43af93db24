import { allRows } from '@/rules/salon/queries';

import { createLedgerFixture } from '../support/ledger';
import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';

const SEARCH_LABEL = 'Name, phone, tag or note';

const renderClientPage = (fixture, client) =>
  renderApp({ salon: fixture.salon, url: `/client/${client.id}` });

/** The client has a 30,000 balance, a 10,000 debt and one future booking. */
function createOpenAccountFixture() {
  const fixture = createLedgerFixture();
  fixture.completeVisit(50_000, { later: 10_000 });
  fixture.addTopUp(30_000);
  fixture.book(50_000, '2027-03-20');
  return fixture;
}

describe('the client list', () => {
  test('distinguishes clients with the same name by last visit and phone digits', async () => {
    const fixture = createSalon();
    addVisitor(fixture, { name: 'Ana', phone: '010-1234-5678' }, [3]);
    addVisitor(fixture, { name: 'Ana', phone: '010-2000-0000' }, [365]);
    await renderApp({ salon: fixture.salon, url: '/clients' });
    expect(screen.getByText('Last visit Mar 7 · …5678')).toBeOnTheScreen();
    expect(screen.getByText('Last visit Mar 10, 2026 · …0000')).toBeOnTheScreen();
  });

  test('adds an unmatched phone number as a new client', async () => {
    const fixture = createSalon();
    fixture.addClient();
    const { stored } = await renderApp({ salon: fixture.salon, url: '/clients' });
    await type(SEARCH_LABEL, '010-9999-0000');
    await tap('Add “010-9999-0000”');
    await type('Name', 'Sora');
    await tap('New client');

    expect(allRows((await stored()).clients)).toContainEqual(
      expect.objectContaining({ name: 'Sora', phone: '010-9999-0000' }),
    );
  });

  test('does not offer to add a client while a filter is active', async () => {
    const fixture = createSalon();
    fixture.addClient({ name: 'Ana' });
    await renderApp({ salon: fixture.salon, url: '/clients' });
    await tap('VIP', 'checkbox');
    await type(SEARCH_LABEL, 'Ana');
    expect(screen.getByText('No clients match')).toBeOnTheScreen();
    expect(screen.queryByText('Add “Ana”')).toBeNull();
  });
});

describe('the client page', () => {
  test('shows the balance and the debt in the profile card', async () => {
    const fixture = createOpenAccountFixture();
    await renderClientPage(fixture, fixture.client);
    expect(screen.getByText('₩30,000 prepaid')).toBeOnTheScreen();
    expect(screen.getByText('₩10,000 owed')).toBeOnTheScreen();
  });

  test('calls the phone number', async () => {
    const fixture = createSalon();
    const client = fixture.addClient({ phone: '010-1234-5678' });
    const { services } = await renderClientPage(fixture, client);
    await tap('Call');
    expect(services.device.call).toHaveBeenCalledWith('010-1234-5678');
  });

  test('offers to copy the phone number when the call fails', async () => {
    const fixture = createSalon();
    const client = fixture.addClient({ phone: '010-1234-5678' });
    const { services } = await renderClientPage(fixture, client);
    services.device.call.mockResolvedValue(false);
    await tap('Call');
    await tap('Copy number');
    expect(services.sharing.copyText).toHaveBeenCalledWith('010-1234-5678');
  });

  test('applies the observed interval between visits', async () => {
    const fixture = createSalon();
    const client = addVisitor(fixture, {}, [88, 60, 31, 3]);
    const { stored } = await renderClientPage(fixture, client);
    await tap('Use 28 days');
    expect(allRows((await stored()).clients)).toMatchObject([{ revisitDays: 28 }]);
  });

  test('lists the balance, debt and future bookings before deletion', async () => {
    const fixture = createOpenAccountFixture();
    await renderClientPage(fixture, fixture.client);
    await tap('Delete client');
    expect(screen.getByText('Prepaid balance: ₩30,000')).toBeOnTheScreen();
    expect(screen.getByText(/₩10,000 still owed/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 future booking/)).toBeOnTheScreen();
  });

  test('records the balance as a fee when that deletion option is selected', async () => {
    const fixture = createOpenAccountFixture();
    const { stored } = await renderClientPage(fixture, fixture.client);
    await tap('Delete client');
    await tap('Keep ₩30,000 as a fee', 'radio');
    await tap('Delete for good');
    expect(allRows((await stored()).payments)).toContainEqual(
      expect.objectContaining({ kind: 'fee', balanceUsed: 30_000 }),
    );
  });
});

test.each(['/client/unknown', '/client/unknown/edit', '/client/unknown/history'])(
  '%s shows the not-found screen',
  async (url) => {
    await renderApp({ salon: createSalon().salon, url });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  },
);
