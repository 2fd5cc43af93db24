import { loadLanguage } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import { saveExpense } from '@/rules/expense/expenses';
import { refund } from '@/rules/ledger/refund';
import { quickSale } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';

import { createSalon } from './salon';

export const MARCH = { from: '2027-03-01', to: '2027-03-31' };

/** Records a quick sale: by default one Basic Gel, paid in cash by a walk-in. */
export const addSale = (fixture, date, price, terms = {}) =>
  fixture.run(quickSale, {
    date,
    price,
    services: [fixture.service('basicGel')],
    method: 'cash',
    ...terms,
  });

export const addExpense = (fixture, date, amount, details = {}) =>
  fixture.run(saveExpense, { date, amount, category: 'materials', note: '', ...details });

/**
 * A March with every kind of money movement. In minor units: income 10,500, expenses 1,499, tips
 * 1,200, received 37,700 (cash 2,000, card 5,700, transfer 30,000), owed 4,000, credit 33,000.
 */
export function createTradingSalon(settings = {}) {
  const fixture = createSalon({ currency: 'USD', ...settings });
  const clientId = fixture.addClient({ name: 'Ana' }).id;
  const cardSale = addSale(fixture, '2027-03-02', 6500, { method: 'card', tip: 1200 });
  const services = [fixture.service('gelArt')];
  addSale(fixture, '2027-03-05', 6000, { clientId, services, later: 4000 });
  fixture.run(refund, { paymentId: cardSale.id, amount: 2000 });
  fixture.run(topUp, { clientId, amount: 30_000, bonus: 3000, method: 'transfer' });
  addExpense(fixture, '2027-03-03', 1499, { note: 'Top coat' });
  return fixture;
}

/** The translator, formats and date that an export of the fixture's salon is given. */
export async function createExportContext({ salon, context }) {
  const { language, currency } = salon.settings;
  const t = await loadLanguage(language);
  const formats = createFormats({ language, currency, device: { uses24HourClock: true }, t });
  return { t, formats, today: context().today };
}
