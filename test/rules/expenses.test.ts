import { MAX_AMOUNT, TEXT_LIMITS } from '@/constants/limits';
import { deleteExpense, restoreExpense, saveExpense } from '@/rules/expense/expenses';
import { changeRepeat, enterDueExpenses, resumeRepeat, stopRepeat } from '@/rules/expense/repeats';
import { expensesByCategory } from '@/rules/report/report';

import { addExpense, MARCH } from '../support/reports';
import { createSalon } from '../support/salon';

const RENT = { date: '2027-03-01', category: 'rent', amount: 500_000, note: '' };

const getDates = (fixture) => fixture.rows('expenses').map(({ date }) => date);

function launchOn(fixture, day) {
  fixture.now = `${day}T09:00`;
  fixture.run(enterDueExpenses);
}

function createSalonWithRepeat(date, every) {
  const fixture = createSalon({ now: `${date}T09:00` });
  const expense = fixture.run(saveExpense, { ...RENT, date, every });
  return { fixture, expense };
}

describe('single expenses', () => {
  test('a month is totalled by category', () => {
    const fixture = createSalon();
    addExpense(fixture, '2027-03-01', 1000);
    addExpense(fixture, '2027-03-31', 2000);
    addExpense(fixture, '2027-04-01', 4000);
    fixture.run(saveExpense, RENT);
    expect(expensesByCategory(fixture.salon, MARCH)).toEqual({
      materials: 3000,
      rent: 500_000,
      supplies: 0,
      other: 0,
    });
  });

  test('editing the date moves the expense to the other month', () => {
    const fixture = createSalon();
    const expense = fixture.run(saveExpense, RENT);
    fixture.run(saveExpense, { ...expense, date: '2027-02-28' });
    expect(fixture.salon.expenses).toEqual({ '2027-02': [{ ...expense, date: '2027-02-28' }] });
  });

  test.each([
    ['a zero amount', { amount: 0 }],
    ['a negative amount', { amount: -1 }],
    ['a fractional amount', { amount: 1.5 }],
    ['an amount over the limit', { amount: MAX_AMOUNT + 1 }],
    ['a date that does not exist', { date: '2027-02-29' }],
    ['a note over the limit', { note: 'x'.repeat(TEXT_LIMITS.line + 1) }],
  ])('%s is refused', (_, invalidFields) => {
    const { refusal } = createSalon().attempt(saveExpense, { ...RENT, ...invalidFields });
    expect(refusal).toEqual({ code: 'invalid' });
  });

  test('editing a deleted expense is refused', () => {
    const fixture = createSalon();
    const expense = fixture.run(saveExpense, RENT);
    fixture.run(deleteExpense, expense.id);
    expect(fixture.attempt(saveExpense, expense).refusal).toEqual({ code: 'missing' });
  });

  test('restoring a deleted expense is idempotent', () => {
    const fixture = createSalon();
    const expense = fixture.run(saveExpense, RENT);
    const deleted = fixture.run(deleteExpense, expense.id);
    fixture.run(restoreExpense, deleted);
    fixture.run(restoreExpense, deleted);
    expect(fixture.rows('expenses')).toEqual([expense]);
  });
});

describe('repeating expenses', () => {
  test('every due date is entered after the app was closed', () => {
    const { fixture } = createSalonWithRepeat('2027-03-08', 'week');
    launchOn(fixture, '2027-03-29');
    expect(getDates(fixture)).toEqual(['2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29']);
  });

  test('the 31st falls on the last day of a short month, then returns to the 31st', () => {
    const { fixture } = createSalonWithRepeat('2028-01-31', 'month');
    launchOn(fixture, '2028-02-29');
    launchOn(fixture, '2028-05-30');
    expect(getDates(fixture)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
  });

  test('a due date is entered once, even if the clock is set back and forward', () => {
    const { fixture } = createSalonWithRepeat('2027-03-01', 'month');
    for (const day of ['2027-04-01', '2027-04-01', '2027-03-20', '2027-04-02']) {
      launchOn(fixture, day);
    }
    expect(getDates(fixture)).toEqual(['2027-03-01', '2027-04-01']);
  });

  test('a deleted occurrence is not entered again', () => {
    const { fixture } = createSalonWithRepeat('2027-03-01', 'month');
    launchOn(fixture, '2027-04-01');
    fixture.run(deleteExpense, fixture.rows('expenses')[1].id);
    launchOn(fixture, '2027-05-01');
    expect(getDates(fixture)).toEqual(['2027-03-01', '2027-05-01']);
  });

  test('a new repeat with a past date enters the dates already due', () => {
    const fixture = createSalon();
    fixture.run(saveExpense, { ...RENT, date: '2027-01-31', every: 'month' });
    expect(getDates(fixture)).toEqual(['2027-01-31', '2027-02-28']);
  });

  test('a repeat added to an existing expense enters only future dates', () => {
    const fixture = createSalon();
    const expense = fixture.run(saveExpense, { ...RENT, date: '2027-01-05' });
    fixture.run(saveExpense, { ...expense, every: 'month' });
    launchOn(fixture, '2027-04-05');
    expect(getDates(fixture)).toEqual(['2027-01-05', '2027-04-05']);
  });

  test('a repeat that starts more than five years ago is refused', () => {
    const input = { ...RENT, date: '2017-03-01', every: 'week' };
    expect(createSalon().attempt(saveExpense, input).refusal).toEqual({ code: 'startsTooEarly' });
  });

  test('editing one occurrence leaves later ones unchanged', () => {
    const { fixture, expense } = createSalonWithRepeat('2027-03-01', 'month');
    fixture.run(saveExpense, { ...expense, amount: 450_000 });
    launchOn(fixture, '2027-04-01');
    expect(fixture.rows('expenses')).toMatchObject([{ amount: 450_000 }, { amount: 500_000 }]);
  });

  test('changing the repeat leaves earlier occurrences unchanged', () => {
    const { fixture, expense } = createSalonWithRepeat('2027-03-01', 'month');
    fixture.run(changeRepeat, { ...RENT, id: expense.repeatId, amount: 550_000 });
    launchOn(fixture, '2027-04-01');
    expect(fixture.rows('expenses')).toMatchObject([{ amount: 500_000 }, { amount: 550_000 }]);
  });

  test('a stopped repeat enters nothing more', () => {
    const { fixture, expense } = createSalonWithRepeat('2027-03-01', 'month');
    fixture.run(stopRepeat, expense.repeatId);
    launchOn(fixture, '2027-06-01');
    expect(getDates(fixture)).toEqual(['2027-03-01']);
  });

  test('a resumed repeat continues its schedule', () => {
    const { fixture, expense } = createSalonWithRepeat('2027-03-01', 'month');
    fixture.run(resumeRepeat, fixture.run(stopRepeat, expense.repeatId));
    launchOn(fixture, '2027-04-01');
    expect(getDates(fixture)).toEqual(['2027-03-01', '2027-04-01']);
  });
});
