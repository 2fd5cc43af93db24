import { allRows } from '@/rules/salon/queries';

import { pickDateTime, renderApp, screen, tap, type } from '../support/renderApp';
import { addExpense } from '../support/reports';
import { createSalon } from '../support/salon';

async function openNewExpense(settings = {}) {
  const app = await renderApp({ salon: createSalon(settings).salon, url: '/expenses' });
  await tap('New expense');
  return app;
}

test('a new expense is stored in minor units and dated today', async () => {
  const { stored } = await openNewExpense({ currency: 'BRL' });
  await type('Amount', '14,99');
  await tap('Supplies', 'radio');
  await tap('Save');
  expect(allRows((await stored()).expenses)).toMatchObject([
    { amount: 1499, category: 'supplies', date: '2027-03-10' },
  ]);
});

test('an expense added while viewing another month appears in that month', async () => {
  await renderApp({ salon: createSalon().salon, url: '/expenses' });
  await tap('Previous period');
  await tap('New expense');
  await type('Amount', '5000');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Feb 1' })).toHaveTextContent(/₩5,000/);
});

test.each([
  ['0', 'Enter an amount above zero.'],
  ['-500', 'Enter an amount like 50000.'],
])('the amount "%s" shows the error "%s"', async (amount, expected) => {
  await openNewExpense();
  await type('Amount', amount);
  await tap('Save');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a repeat that starts too early shows an error at the date', async () => {
  await openNewExpense();
  await type('Amount', '5000');
  await pickDateTime('Date', '2017-03-10');
  await tap('Weekly', 'radio');
  await tap('Save');
  expect(screen.getByText('A repeat can start at most 5 years ago.')).toBeOnTheScreen();
});

test('leaving an edited form asks before discarding the input', async () => {
  await openNewExpense();
  await type('Note', 'New lamp');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('New lamp')).toBeOnTheScreen();
});

test('the repeat sheet changes the amount of future expenses', async () => {
  const fixture = createSalon();
  addExpense(fixture, '2027-03-01', 500_000, { category: 'rent', every: 'month' });
  await renderApp({ salon: fixture.salon, url: '/expenses' });
  await tap(/Next on Apr 1/);
  await type('Amount', '550000');
  await tap('Save');
  expect(screen.getByRole('button', { name: /Next on Apr 1/ })).toHaveTextContent(/₩550,000/);
});

test('a link to a deleted expense shows the not-found screen', async () => {
  await renderApp({ salon: createSalon().salon, url: '/expense/deleted-id' });
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});
