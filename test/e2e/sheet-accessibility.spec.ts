import { createDiscountScenario } from '../support/ledger';
import { expect, test } from './support/app';
import { findHorizontalOverflow, findSeriousAxeViolations } from './support/audit';
import { getRow } from './support/ledger';

const { fixture, booking } = createDiscountScenario();
const payment = fixture.checkOutBooking(fixture.book(50_000, '2027-02-17'), { later: 10_000 });

const SCREENS = [
  { name: 'Settings', url: '/settings', buttons: ['Name your salon', 'Language', 'Currency'] },
  { name: 'Service presets', url: '/presets', buttons: ['Basic Gel'] },
  { name: 'Coupons', url: '/coupons', buttons: ['New coupon'] },
  { name: 'Time off', url: '/time-off', buttons: ['Add time off'] },
  { name: 'Licences', url: '/licences', buttons: ['@callstack/react-theme-provider'] },
  {
    name: 'Booking',
    url: `/booking/${booking.id}`,
    buttons: [/^Move$/, /^Repeat$/, 'Take a deposit', /^Complete$/],
  },
  { name: 'Payment', url: `/payment/${payment.id}`, buttons: [/^Refund$/, 'Add tip', 'Settle'] },
  { name: 'Wallet', url: `/wallet/${fixture.client.id}`, buttons: [/^Top-up/, 'Top up balance'] },
];

test.use({ viewport: { width: 360, height: 640 } });

for (const { name, url, buttons } of SCREENS) {
  test(`the sheets of ${name} have no serious axe violation or overflow`, async ({ app, page }) => {
    await app.open({ salon: fixture.salon, url });
    for (const buttonName of buttons) {
      await test.step(String(buttonName), async () => {
        await getRow(page, buttonName).click();
        await expect(page.getByRole('dialog')).toBeInViewport();
        expect(await findSeriousAxeViolations(page)).toEqual([]);
        expect(await findHorizontalOverflow(page)).toEqual([]);
        await app.tap('Close');
        await expect(page.getByRole('dialog')).toHaveCount(0);
      });
    }
  });
}
