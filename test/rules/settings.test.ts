import korean from '@/i18n/locales/ko/onboarding';
import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { movePreset, removePreset, savePreset } from '@/rules/presets/edit';
import { activePresets, orderedPresets } from '@/rules/presets/menu';
import { reportFor } from '@/rules/report/report';
import { changeCurrency } from '@/rules/settings/currency';
import { changeHours } from '@/rules/settings/hours';
import { changeLanguage } from '@/rules/settings/language';

import { createSalon } from '../support/salon';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const namesIn = ({ salon }) => orderedPresets(salon.presets).map(({ name }) => name);
const everyDay = (from, to) => Array(7).fill({ open: true, from, to });

describe('hours', () => {
  test('are clamped to 09:00–21:00, and must run forwards', () => {
    const desk = createSalon();
    desk.run(changeHours, everyDay('07:00', '22:00'));
    expect(desk.salon.settings.hours).toEqual(everyDay('09:00', '21:00'));
    expect(desk.attempt(changeHours, everyDay('21:30', '23:00')).refusal).toEqual({
      code: 'opensAfterClosing',
      weekday: 0,
    });
  });

  test('when shortened, keep the bookings and list the future ones now outside', () => {
    const desk = createSalon();
    const client = desk.addClient();
    const [, , late] = ['2027-03-01T19:00', '2027-03-11T17:00', '2027-03-12T17:30'].map((start) =>
      desk.addBooking(client, start),
    );
    expect(desk.run(changeHours, everyDay('09:00', '18:00'))).toEqual([late]);
    expect(desk.rows('bookings')).toHaveLength(3);
  });
});

describe('presets', () => {
  test('a new price leaves bookings and reports alone, and one in use is only deactivated', () => {
    const desk = createSalon();
    const [gel, art] = orderedPresets(desk.salon.presets);
    const booking = desk.addBooking(desk.addClient(), '2027-03-10T10:00');
    desk.run(savePreset, { ...gel, price: 60_000 });
    desk.run(checkOut, { bookingId: booking.id, method: 'cash' });
    expect(reportFor(desk.salon, MARCH).income).toBe(50_000);

    expect([gel, art].map((preset) => desk.run(removePreset, preset))).toEqual([
      'deactivated',
      'deleted',
    ]);
    expect([desk.rows('presets').length, activePresets(desk.salon.presets).length]).toEqual([5, 4]);
  });

  test('are added at the end and moved one place at a time', () => {
    const desk = createSalon();
    desk.run(savePreset, {
      id: 'repair',
      name: 'Repair',
      category: 'care',
      durationMin: 15,
      price: 5000,
      active: true,
    });
    desk.run(movePreset, { id: 'repair', by: 1 });
    desk.run(movePreset, { id: 'repair', by: -1 });
    expect(namesIn(desk).slice(-3)).toEqual(['Removal', 'Repair', 'Pedicure']);
  });

  test('follow the language unless she has edited them', () => {
    const desk = createSalon();
    desk.run(savePreset, { ...orderedPresets(desk.salon.presets)[0], name: 'My gel' });
    desk.run(changeLanguage, { language: 'ko', presetNames: korean.stockPresets });
    expect(namesIn(desk).slice(0, 2)).toEqual(['My gel', '젤 아트']);
  });
});

describe('changing currency', () => {
  function salonThatCharged(price) {
    const desk = createSalon({ currency: 'USD' });
    const client = desk.addClient();
    const services = ['basicGel', 'gelArt'].map(desk.service);
    const booking = desk.addBooking(client, '2027-03-10T10:00', { services });
    desk.run(topUp, { clientId: client.id, amount: 10_000, method: 'cash' });
    desk.run(createCoupon, { kind: 'percent', value: 15 });
    desk.run(checkOut, { bookingId: booking.id, method: 'card', price, balance: 2000, tip: 500 });
    return desk;
  }

  test('relabels every amount, and no percentage or duration', () => {
    const desk = salonThatCharged(6500);
    desk.run(changeCurrency, 'KRW');
    expect(desk.salon.settings).toMatchObject({
      currency: 'KRW',
      stampRule: { target: 10, couponValue: 10 },
    });
    expect(reportFor(desk.salon, MARCH)).toMatchObject({
      income: 65,
      incomeByCategory: { gel: 27, art: 38 },
    });
    expect(desk.rows('receipts').map(({ amount }) => amount)).toEqual([100, 45, 5]);
    expect(desk.rows('clients')[0]).toMatchObject({ balance: 80, revisitDays: 21 });
    expect(desk.rows('presets')[0]).toMatchObject({ price: 45, durationMin: 60 });
    expect(desk.rows('coupons')[0].value).toBe(15);

    desk.run(changeCurrency, 'BRL');
    expect(reportFor(desk.salon, MARCH).income).toBe(6500);
  });

  test('is refused, naming the amount, when one would lose its decimals', () => {
    const desk = salonThatCharged(6550);
    expect(desk.attempt(changeCurrency, 'JPY').refusal).toEqual({
      code: 'losesDecimals',
      amount: 6550,
    });
    expect(desk.attempt(changeCurrency, 'EUR').ok).toBe(true);
  });
});
