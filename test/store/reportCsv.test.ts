import { LANGUAGES } from '@/constants/languages';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { removeRow } from '@/rules/salon/changes';
import { reportCsv } from '@/store/report/reportCsv';
import { shareReportCsv } from '@/store/report/reportThunks';

import { parseReportCsv } from '../support/reportCsv';
import {
  addExpense,
  addSale,
  createExportContext,
  createTradingSalon,
  MARCH,
} from '../support/reports';
import { createSalon } from '../support/salon';
import { createTestServices, launchStore } from '../support/services';

async function exportCsv(fixture, decimalMark = '.') {
  const context = await createExportContext(fixture);
  return reportCsv(fixture.salon, MARCH, { ...context, decimalMark });
}

const exportSections = async (fixture) => parseReportCsv(await exportCsv(fixture));

test('the file has the documented sections and columns', async () => {
  const lines = (await exportCsv(createTradingSalon())).split('\r\n');
  expect(lines.slice(0, 21)).toEqual([
    '\uFEFFPayments',
    'Date,Type,Client,Services,Price,Discount,Income,Prepaid used,Paid,Of which later,Method,Gel,Art,Extension,Care,Removal,Other,Currency',
    '2027-03-02,Sale,Walk-in,Basic Gel,65.00,0.00,65.00,0.00,65.00,0.00,Card,65.00,0.00,0.00,0.00,0.00,0.00,USD',
    '2027-03-05,Sale,Ana,Gel Art,60.00,0.00,60.00,0.00,60.00,40.00,Cash,0.00,60.00,0.00,0.00,0.00,0.00,USD',
    '2027-03-10,Refund,Walk-in,Basic Gel,-20.00,0.00,-20.00,0.00,-20.00,0.00,Card,-20.00,0.00,0.00,0.00,0.00,0.00,USD',
    '',
    'Expenses',
    'Date,Category,Note,Amount,Currency',
    '2027-03-03,Materials,Top coat,14.99,USD',
    '',
    'Money received',
    'Date,Type,Client,Method,Amount,Currency',
    '2027-03-02,Payment,Walk-in,Card,65.00,USD',
    '2027-03-02,Tip,Walk-in,Card,12.00,USD',
    '2027-03-05,Payment,Ana,Cash,20.00,USD',
    '2027-03-10,Refund,Walk-in,Card,-20.00,USD',
    '2027-03-10,Top-up or deposit,Ana,Transfer,300.00,USD',
    '',
    'Summary',
    'First day,Last day,Group,Item,Amount,Currency',
    '2027-03-01,2027-03-31,Summary,Income,105.00,USD',
  ]);
});

test.each([
  ['Summary', 'Profit', '90.01'],
  ['Money received', 'Card', '57.00'],
  ['Money received', 'Total', '377.00'],
  ['From income to money received', 'Tips', '12.00'],
  ['Balances on 2027-03-10', 'Owed to you', '40.00'],
  ['Balances on 2027-03-10', 'Prepaid balance you owe', '330.00'],
])('the summary group "%s" has %s of %s', async (Group, Item, Amount) => {
  const { Summary } = await exportSections(createTradingSalon());
  expect(Summary).toContainEqual(expect.objectContaining({ Group, Item, Amount }));
});

test('a decimal comma switches the delimiter to a semicolon', async () => {
  const text = await exportCsv(createTradingSalon({ currency: 'BRL' }), ',');
  expect(text).toContain('\r\n2027-03-03;Materials;Top coat;14,99;BRL\r\n');
});

test('a currency without decimals is written as an ungrouped integer', async () => {
  const fixture = createSalon({ currency: 'VND' });
  addSale(fixture, '2027-03-02', 150_000_000);
  const { Payments } = await exportSections(fixture);
  expect(Payments).toMatchObject([{ Income: '150000000', Currency: 'VND' }]);
});

test.each(['Kim, Minji', 'Ana "Nina"', 'Two\nlines', 'A;B', '💅 김민지'])(
  'the client name %j is parsed back unchanged',
  async (name) => {
    const fixture = createSalon();
    addSale(fixture, '2027-03-02', 1000, { clientId: fixture.addClient({ name }).id });
    expect((await exportSections(fixture)).Payments).toMatchObject([{ Client: name }]);
  },
);

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1', '=1+1\n2', '\t=1', ' =1+1'])(
  'the formula %j is prefixed with an apostrophe',
  async (note) => {
    const fixture = createSalon();
    addExpense(fixture, '2027-03-02', 1000, { note });
    expect((await exportSections(fixture)).Expenses).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('rows outside the period are omitted', async () => {
  const fixture = createSalon();
  for (const date of ['2027-02-28', '2027-03-31', '2027-04-01']) addExpense(fixture, date, 1000);
  expect((await exportSections(fixture)).Expenses).toMatchObject([{ Date: '2027-03-31' }]);
});

test('an undone checkout is omitted', async () => {
  const fixture = createSalon();
  fixture.run(undoCheckout, { paymentId: addSale(fixture, '2027-03-02', 1000).id });
  expect((await exportSections(fixture)).Payments).toEqual([]);
});

test('the payment of a deleted client is kept without the name', async () => {
  const fixture = createSalon();
  const client = fixture.addClient();
  addSale(fixture, '2027-03-02', 1000, { clientId: client.id });
  fixture.apply(removeRow('clients', client));
  expect((await exportSections(fixture)).Payments).toMatchObject([{ Client: 'Deleted client' }]);
});

test.each(LANGUAGES)('section titles and column headings are unique in %s', async (language) => {
  const sections = await exportSections(createTradingSalon({ language }));
  const columnCounts = Object.values(sections).map(([row]) => Object.keys(row).length);
  expect(columnCounts).toEqual([18, 5, 6, 6]);
});

test('the shared file is named after the period and starts with a UTF-8 BOM', async () => {
  const fixture = createTradingSalon();
  const services = createTestServices();
  const store = await launchStore(services, fixture.salon);
  await store.dispatch(shareReportCsv(MARCH, (await createExportContext(fixture)).t));

  const path = 'cache/exports/topcoat-2027-03-01_2027-03-31.csv';
  expect(services.sharing.shareFile).toHaveBeenCalledWith(path, 'text/csv');
  const bytes = await services.files.readBytes(path);
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});
