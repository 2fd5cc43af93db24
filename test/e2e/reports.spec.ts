import { readFile } from 'node:fs/promises';

import { LANGUAGES } from '@/constants/languages';
import { MAX_AMOUNT, TEXT_LIMITS } from '@/constants/limits';
import { allRows } from '@/rules/salon/queries';
import { sumBy } from '@/utils/sum';

import { parseReportCsv } from '../support/reportCsv';
import { addExpense, addSale, createTradingSalon } from '../support/reports';
import { createSalon } from '../support/salon';
import { expect, test } from './support/app';

test.use({ locale: 'en-US' });

const getButton = (page, name) => page.getByRole('button', { name });

const getFigureCard = (page, figure) =>
  getButton(page, new RegExp(`^${figure} .*(previous period|Nothing to compare)`));

/** The amount on a figure card, in cents. */
async function readFigure(page, figure) {
  const [, amount] = /\$([\d,.]+)/.exec(await getFigureCard(page, figure).innerText());
  return Number(amount.replace(/\D/g, ''));
}

async function downloadCsv(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export CSV')]);
  return readFile(await download.path(), 'utf8');
}

const sumCents = (rows, column) => sumBy(rows, (row) => Math.round(Number(row[column]) * 100));

test('acceptance check 8: income 1,000,000 and expenses 300,000 give a profit of 700,000, with "—" as the change', async ({
  app,
  page,
}) => {
  const fixture = createSalon();
  addSale(fixture, '2027-03-02', 600_000);
  addSale(fixture, '2027-03-09', 400_000);
  await app.open({ salon: fixture.salon });
  await app.openTab('Reports');
  await app.tap('Quick add');
  await app.tap(/^New expense/, 'menuitem');
  await app.field('Amount').fill('300,000');
  await app.tap('Save');

  await expect(getFigureCard(page, 'Income')).toContainText('₩1,000,000');
  await expect(getFigureCard(page, 'Expenses')).toContainText('₩300,000');
  await expect(getFigureCard(page, 'Profit')).toContainText('₩700,000');
  await expect(getFigureCard(page, 'Income')).toContainText('—');
});

test('the figures count to their new amounts when the period changes', async ({ app, page }) => {
  const fixture = createSalon();
  addSale(fixture, '2027-01-31', 100_000);
  addSale(fixture, '2027-02-10', 150_000);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open({ salon: fixture.salon, url: '/reports' });
  await app.tap('Previous period');

  await expect(getFigureCard(page, 'Income')).toContainText('₩150,000');
  await expect(getFigureCard(page, 'Income')).toContainText('+50%');
});

test('a bar of the service chart opens its payments', async ({ app, page }) => {
  await app.open({ salon: createTradingSalon().salon, url: '/reports' });
  const chart = page.getByRole('img', { name: 'Income by service type: Art $60.00, Gel $45.00' });
  const firstBarPosition = { x: 120, y: 36 };
  await chart.click({ position: firstBarPosition });

  await expect(page.getByRole('heading', { name: 'Income · Art' })).toBeVisible();
  await expect(getButton(page, 'Ana')).toContainText('$60.00');
});

test.describe('CSV export', () => {
  test('its totals equal the figures on screen', async ({ app, page }) => {
    await app.open({ salon: createTradingSalon().salon, url: '/reports' });
    const sections = parseReportCsv(await downloadCsv(app, page));
    const income = sumCents(sections.Payments, 'Income');
    const expenses = sumCents(sections.Expenses, 'Amount');
    const received = sumCents(sections['Money received'], 'Amount');

    expect(income).toBe(await readFigure(page, 'Income'));
    expect(expenses).toBe(await readFigure(page, 'Expenses'));
    expect(income - expenses).toBe(await readFigure(page, 'Profit'));
    expect(received).toBe(await readFigure(page, 'Money received'));
  });

  test('names with commas, quotes, line breaks, emoji and formulas stay text', async ({
    app,
    page,
  }) => {
    const plainNames = ['Kim, Minji', 'Ana "Nina" Souza', 'Two\nlines', '💅 민지'];
    const fixture = createSalon();
    for (const name of [...plainNames, '=1+1']) {
      addSale(fixture, '2027-03-02', 50_000, { clientId: fixture.addClient({ name }).id });
    }
    await app.open({ salon: fixture.salon, url: '/reports' });
    const { Payments } = parseReportCsv(await downloadCsv(app, page));

    expect(Payments.map((row) => row.Client)).toEqual([...plainNames, "'=1+1"]);
  });

  test.describe('on a Brazilian device', () => {
    test.use({ locale: 'pt-BR' });

    test('it uses semicolons and decimal commas', async ({ app, page }) => {
      await app.open({ salon: createTradingSalon({ currency: 'BRL' }).salon, url: '/reports' });
      const { Expenses } = parseReportCsv(await downloadCsv(app, page), ';');

      expect(Expenses).toMatchObject([{ Amount: '14,99', Currency: 'BRL' }]);
    });
  });
});

for (const language of LANGUAGES) {
  test(`the PDF statement is one page in ${language} with the longest name and largest amounts`, async ({
    app,
    page,
  }) => {
    const salonName = 'W'.repeat(TEXT_LIMITS.name);
    const fixture = createSalon({ language, currency: 'VND', salonName });
    const terms = { clientId: fixture.addClient().id, later: MAX_AMOUNT, tip: MAX_AMOUNT };
    addSale(fixture, '2027-03-02', MAX_AMOUNT, terms);
    addExpense(fixture, '2027-03-02', MAX_AMOUNT);
    addExpense(fixture, '2027-03-03', MAX_AMOUNT);
    await app.open({ salon: fixture.salon, url: '/reports' });
    await getButton(page, 'PDF').click();
    const html = await page.locator('iframe[name=print]').getAttribute('srcdoc');

    const statementPage = await page.context().newPage();
    await statementPage.setContent(html);
    // The scale leaves a margin of error for the phones' own fonts and page layout.
    const pdf = await statementPage.pdf({ format: 'A4', scale: 1.1 });
    await expect(statementPage.getByText(salonName)).toBeVisible();
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}

test.describe('expenses', () => {
  test('an edit shows in the list and survives a restart', async ({ app, page }) => {
    await app.open({ salon: createTradingSalon().salon, url: '/reports' });
    await getButton(page, 'Manage expenses').click();
    await getButton(page, 'Top coat').click();
    await app.field('Amount').fill('24.50');
    await app.tap('Supplies', 'radio');
    await app.tap('Save');
    await expect(getButton(page, 'Top coat')).toContainText(/Supplies.*\$24\.50/);

    await page.reload();
    await expect(getButton(page, 'Top coat')).toContainText(/Supplies.*\$24\.50/);
  });

  test('a deletion can be undone', async ({ app, page }) => {
    await app.open({ salon: createTradingSalon().salon, url: '/expenses' });
    await getButton(page, 'Top coat').click();
    await app.tap('Delete expense');
    await expect(app.text('No expenses this month')).toBeVisible();

    await app.tap('Undo');
    await expect(getButton(page, 'Top coat')).toContainText('$14.99');
  });

  test('monthly rent from the 31st is entered once per month until it is stopped', async ({
    app,
    page,
  }) => {
    const getStoredDates = async () =>
      allRows((await app.stored()).expenses).map(({ date }) => date);

    await test.step('saving enters the dates already due', async () => {
      await app.open({ salon: createSalon().salon, url: '/expenses' });
      await app.tap('New expense');
      await app.field('Amount').fill('500000');
      await app.tap('Rent', 'radio');
      await app.field('Date').fill('2027-01-31');
      await app.tap('Monthly', 'radio');
      await expect(app.text('Also adds 1 that is already due')).toBeVisible();
      await app.tap('Save');
      await expect.poll(getStoredDates).toEqual(['2027-01-31', '2027-02-28']);
    });

    await test.step('a launch in May enters March and April', async () => {
      await app.open({ url: '/expenses', now: '2027-05-02T09:00' });
      await expect
        .poll(getStoredDates)
        .toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    });

    await test.step('after stopping, May stays empty', async () => {
      await getButton(page, 'Next on May 31').click();
      await app.tap('Stop repeating');
      await expect(app.text('It will no longer repeat')).toBeVisible();
      await app.open({ url: '/expenses', now: '2027-05-31T09:00' });
      await expect(app.text('No expenses this month')).toBeVisible();
      expect(await getStoredDates()).toHaveLength(4);
    });
  });
});
