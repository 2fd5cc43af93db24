import { billFor } from '@/rules/ledger/bill';
import { checkOut, quickSale } from '@/rules/ledger/sale';
import { createCoupon, deleteCoupon, usableCoupons } from '@/rules/loyalty/coupons';
import { changeStampRule } from '@/rules/loyalty/stamps';

import { createLedgerFixture, createLine } from '../../support/ledger';

function getCouponRefusal(fixture, coupon) {
  const input = { bookingId: fixture.book(50_000).id, couponId: coupon.id, method: 'cash' };
  return fixture.getRefusal(checkOut, input);
}

describe('coupons', () => {
  test('a coupon is valid through its expiry day', () => {
    const fixture = createLedgerFixture();
    const coupon = fixture.addCoupon('percent', 10, { expiresAt: '2027-03-31' });
    fixture.now = '2027-03-31T23:59';
    expect(fixture.completeVisit(50_000, { couponId: coupon.id }).discount).toBe(5_000);
  });

  test('a coupon is refused after its expiry day', () => {
    const fixture = createLedgerFixture();
    const coupon = fixture.addCoupon('percent', 10, { expiresAt: '2027-03-31' });
    fixture.now = '2027-04-01T00:00';
    expect(getCouponRefusal(fixture, coupon)).toEqual({ code: 'couponUnusable' });
  });

  test('a coupon with no client can be used once in total', () => {
    const fixture = createLedgerFixture();
    const coupon = fixture.addCoupon('fixed', 1_000, { clientId: undefined });
    const services = [createLine('other', 8_000)];
    fixture.run(quickSale, { services, couponId: coupon.id, method: 'cash' });
    expect(getCouponRefusal(fixture, coupon)).toEqual({ code: 'couponUnusable' });
  });

  test('another client’s coupon is refused', () => {
    const fixture = createLedgerFixture();
    const coupon = fixture.addCoupon('fixed', 1_000, { clientId: fixture.addClient().id });
    expect(getCouponRefusal(fixture, coupon)).toEqual({ code: 'couponUnusable' });
  });

  test('the client’s own coupons are listed before those with no client', () => {
    const fixture = createLedgerFixture();
    const own = fixture.addCoupon('fixed', 1_000);
    const shared = fixture.addCoupon('fixed', 2_000, { clientId: undefined });
    expect(usableCoupons(fixture.salon, fixture.client.id, '2027-03-10')).toEqual([own, shared]);
  });

  test('a fixed 10,000 on 8,000 discounts 8,000 and loses 2,000', () => {
    const fixture = createLedgerFixture();
    const couponId = fixture.addCoupon('fixed', 10_000).id;
    const payer = { clientId: fixture.client.id, date: '2027-03-10' };
    const terms = { services: [], price: 8_000, couponId, method: 'cash' } as const;
    expect(billFor(fixture.salon, payer, terms)).toMatchObject({
      discount: 8_000,
      couponLost: 2_000,
    });
  });

  test('a coupon that discounts nothing stays unused', () => {
    const fixture = createLedgerFixture();
    const coupon = fixture.addCoupon('percent', 10);
    fixture.completeVisit(0, { couponId: coupon.id });
    expect(fixture.find('coupons', coupon.id).usedAt).toBeUndefined();
  });

  test('a used coupon cannot be deleted', () => {
    const fixture = createLedgerFixture();
    const couponId = fixture.addCoupon('percent', 10).id;
    fixture.completeVisit(50_000, { couponId });
    expect(fixture.getRefusal(deleteCoupon, { couponId })).toEqual({ code: 'couponUnusable' });
  });

  test.each([1, 100])('a percent coupon of %i is accepted', (value) => {
    expect(createLedgerFixture().addCoupon('percent', value).value).toBe(value);
  });

  test.each([
    [{ value: 0 }, 'badAmount'],
    [{ value: 101 }, 'badAmount'],
    [{ value: 12.5 }, 'badAmount'],
    [{ expiresAt: '2027-03-09' }, 'badExpiry'],
    [{ code: 'A'.repeat(41) }, 'badCode'],
  ])('a percent coupon with %j is refused with %s', (details, expectedCode) => {
    const input = { kind: 'percent', value: 10, ...details };
    expect(createLedgerFixture().getRefusal(createCoupon, input)).toEqual({ code: expectedCode });
  });
});

describe('stamps', () => {
  const stampRule = { target: 10, couponValue: 7_000 };

  test('acceptance check 7: the tenth stamp resets the card and issues a coupon', () => {
    const fixture = createLedgerFixture({ stampRule });
    fixture.addStampCard(9);
    fixture.completeVisit(50_000);
    expect(fixture.rows('stampCards')).toMatchObject([{ stamps: 0, rewardsEarned: 1 }]);
    expect(fixture.rows('coupons')).toMatchObject([{ clientId: fixture.client.id }]);
  });

  test('the reward is a fixed coupon with no expiry', () => {
    const fixture = createLedgerFixture({ stampRule });
    fixture.addStampCard(9);
    fixture.completeVisit(50_000);
    const [reward] = fixture.rows('coupons');
    expect(reward).toMatchObject({ kind: 'fixed', value: 7_000 });
    expect(reward.expiresAt).toBeUndefined();
  });

  test('a fully prepaid visit earns a stamp', () => {
    const fixture = createLedgerFixture();
    fixture.addTopUp(50_000);
    expect(fixture.completeVisit(50_000, { balance: 50_000 }).paid).toBe(0);
    expect(fixture.getStampCount()).toBe(1);
  });

  test('lowering the target to 5 at 8 stamps issues one coupon at the next checkout', () => {
    const fixture = createLedgerFixture({ stampRule });
    fixture.addStampCard(8);
    fixture.run(changeStampRule, { ...stampRule, target: 5 });
    expect(fixture.rows('coupons')).toHaveLength(0);
    fixture.completeVisit(50_000);
    expect(fixture.rows('coupons')).toHaveLength(1);
    expect(fixture.getStampCount()).toBe(0);
  });

  test.each([{ target: 0 }, { target: 51 }, { couponValue: 0 }])('%j is refused', (patch) => {
    const refusal = createLedgerFixture().getRefusal(changeStampRule, { ...stampRule, ...patch });
    expect(refusal).toEqual({ code: 'badAmount' });
  });
});
