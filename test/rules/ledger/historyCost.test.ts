import { createLedgerFixture } from '../../support/ledger';

test('once the indexes are built, a checkout reads no row of an earlier month', () => {
  const fixture = createLedgerFixture({ now: '2027-01-10T08:00' });
  fixture.addTopUp(500_000);
  fixture.completeVisit(50_000, { balance: 10_000 });

  const readProperty = jest.fn(Reflect.get);
  for (const name of ['bookings', 'payments', 'receipts', 'balanceTxs']) {
    const observedPage = new Proxy(fixture.salon[name]['2027-01'], { get: readProperty });
    fixture.salon = { ...fixture.salon, [name]: { '2027-01': observedPage } };
  }
  fixture.now = '2027-03-10T08:00';
  fixture.completeVisit(50_000, { balance: 10_000 });
  expect(readProperty).toHaveBeenCalled();

  readProperty.mockClear();
  fixture.completeVisit(50_000, { balance: 10_000 });
  expect(readProperty).not.toHaveBeenCalled();
});
