import {
  periodAround,
  periodOf,
  rangeFault,
  sameDaysOf,
  shiftPeriod,
} from '@/rules/report/periods';

describe('periodAround', () => {
  test.each([
    ['day', '2027-01-03', '2027-01-03', '2027-01-03'],
    ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
    ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
    ['week', '2027-03-28', '2027-03-22', '2027-03-28'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['year', '2027-03-10', '2027-01-01', '2027-12-31'],
  ])('the %s of %s runs from %s to %s', (unit, day, from, to) => {
    expect(periodAround(day, unit)).toMatchObject({ from, to });
  });
});

describe('shiftPeriod', () => {
  test('two single steps back from March give the whole of January', () => {
    const march = periodAround('2027-03-31', 'month');
    expect(shiftPeriod(shiftPeriod(march, -1), -1)).toEqual(periodAround('2027-01-01', 'month'));
  });

  test('a custom range moves by its own length in days', () => {
    const period = periodOf({ from: '2027-03-05', to: '2027-03-14' });
    expect(shiftPeriod(period, -1)).toMatchObject({ from: '2027-02-23', to: '2027-03-04' });
  });

  test('a custom range of whole months moves by whole months', () => {
    const quarter = periodOf({ from: '2027-01-01', to: '2027-03-31' });
    expect(shiftPeriod(quarter, 1)).toMatchObject({ from: '2027-04-01', to: '2027-06-30' });
  });
});

describe('sameDaysOf', () => {
  test.each([
    ['week', '2027-03-10', '2027-03-01', '2027-03-03'],
    ['month', '2027-03-10', '2027-02-01', '2027-02-10'],
    ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
  ])('an unfinished %s on %s is compared with %s to %s', (unit, today, from, to) => {
    const period = periodAround(today, unit);
    expect(sameDaysOf(period, today)).toEqual({
      current: { from: period.from, to: today },
      previous: { from, to },
    });
  });

  test.each([
    ['past', '2027-02-10'],
    ['future', '2027-04-10'],
  ])('a %s month has no partial comparison', (_, day) => {
    expect(sameDaysOf(periodAround(day, 'month'), '2027-03-10')).toBeUndefined();
  });
});

test.each([
  ['2027-03-10', '2027-03-10', undefined],
  ['2027-03-10', '2027-03-09', 'backwards'],
  ['2008-01-01', '2027-12-31', undefined],
  ['2007-01-01', '2027-12-31', 'tooLong'],
])('rangeFault from %s to %s is %s', (from, to, expected) => {
  expect(rangeFault({ from, to })).toBe(expected);
});
