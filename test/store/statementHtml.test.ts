import { LANGUAGES } from '@/constants/languages';
import { statementHtml } from '@/store/report/statementHtml';

import { addExpense, createExportContext, createTradingSalon, MARCH } from '../support/reports';
import { createSalon } from '../support/salon';

const renderHtml = async (fixture) =>
  statementHtml(fixture.salon, MARCH, await createExportContext(fixture));

const renderText = async (fixture) => (await renderHtml(fixture)).replace(/(\s|<[^>]+>)+/g, ' ');

test.each([
  'Mar 1 – Mar 31, 2027 Currency: USD',
  'Income $105.00 Expenses $14.99 Profit $90.01',
  'Gel $45.00 Art $60.00',
  'Materials $14.99',
  'Money received Cash $20.00 Card $57.00 Transfer $300.00 Total $377.00',
  'Tips $12.00',
  'Balances on Mar 10, 2027 Owed to you $40.00 Prepaid balance you owe $330.00',
])('the statement reads "%s"', async (expected) => {
  expect(await renderText(createTradingSalon())).toContain(expected);
});

test('a loss has a minus sign', async () => {
  const fixture = createSalon();
  addExpense(fixture, '2027-03-02', 5000);
  expect(await renderText(fixture)).toContain('Profit −₩5,000');
});

test('the statement contains no client names', async () => {
  expect(await renderText(createTradingSalon())).not.toContain('Ana');
});

test('the salon name is escaped', async () => {
  const html = await renderHtml(createSalon({ salonName: '<b>Tips & "Toes"</b>' }));
  expect(html).toContain('&#60;b&#62;Tips &#38; &#34;Toes&#34;&#60;/b&#62;');
});

test.each(LANGUAGES)('the document declares its language as %s', async (language) => {
  expect(await renderHtml(createSalon({ language }))).toContain(`<html lang="${language}">`);
});
