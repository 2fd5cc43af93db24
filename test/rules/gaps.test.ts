import fc from 'fast-check';

import { createBooking } from '@/rules/booking/book';
import { suggestedInterval } from '@/rules/gap/rhythm';
import { suggestForGap } from '@/rules/gap/suggestions';
import { updateRow } from '@/rules/salon/changes';
import { localTimeOf } from '@/utils/minutes';

import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';

/** Hours of today, a Wednesday, unless another day is given. */
const suggest = (desk, from, to, day = '2027-03-10') =>
  suggestForGap(desk.salon, { day, span: { start: from * 60, end: to * 60 } }, desk.now);

const namesOf = (suggestions) => suggestions.map(({ client }) => client.name);

test('habit outranks being a little more due, and the offer is at her usual hour', () => {
  const desk = createSalon();
  addVisitor(desk, { name: 'Barely due' }, [22]);
  addVisitor(desk, { name: 'More due' }, [33]);
  addVisitor(desk, { name: 'Wednesdays at three' }, [70, 49, 28], { at: '15:00' });
  addVisitor(desk, { name: 'Not due' }, [20]);
  const suggestions = suggest(desk, 13, 17);
  expect(namesOf(suggestions)).toEqual(['Wednesdays at three', 'More due', 'Barely due']);
  expect(suggestions.slice(0, 2)).toMatchObject([
    { span: { start: 900, end: 960 }, daysPastDue: 7, isUsualWeekday: true, usualMinute: 900 },
    {
      span: { start: 780, end: 840 },
      daysPastDue: 12,
      isUsualWeekday: false,
      usualMinute: undefined,
    },
  ]);
});

test('being due is judged on the day of the gap', () => {
  const desk = createSalon();
  addVisitor(desk, { name: 'Ana' }, [14]);
  expect(suggest(desk, 9, 12, '2027-03-16')).toEqual([]);
  expect(namesOf(suggest(desk, 9, 12, '2027-03-17'))).toEqual(['Ana']);
});

test('clients long gone only make up the five, the most recent of them first', () => {
  const desk = createSalon();
  for (const days of [900, 200, 300, 25, 30, 400]) addVisitor(desk, { name: `${days}` }, [days]);
  expect(namesOf(suggest(desk, 9, 12))).toEqual(['30', '25', '200', '300', '400']);
});

test('the usual service is her most frequent, at the length that it has on the menu now', () => {
  const desk = createSalon();
  const gelArt = desk.service('gelArt');
  const client = addVisitor(desk, {}, [80, 55], { services: [gelArt] });
  desk.addBooking(client, '2027-02-08T10:00', {
    status: 'completed',
    services: [desk.service('removal')],
  });
  expect(suggest(desk, 9, 10)).toEqual([]);
  expect(suggest(desk, 9, 10.5)[0].services).toEqual([gelArt]);

  const preset = desk.find('presets', gelArt.presetId);
  desk.apply(updateRow('presets', preset, { durationMin: 120 }));
  expect(suggest(desk, 9, 10.5)).toEqual([]);
  desk.apply(updateRow('presets', preset, { active: false }));
  expect(suggest(desk, 9, 10)).toEqual([]);
  expect(suggest(desk, 9, 10.5)[0].services).toEqual([]);
});

test('an imported client, whose service is unknown, is allowed an hour', () => {
  const desk = createSalon();
  addVisitor(desk, {}, [30], { services: [] });
  expect(suggest(desk, 9, 9.5)).toEqual([]);
  expect(suggest(desk, 9, 10)).toHaveLength(1);
});

test('whoever cancelled is not asked to fill her own gap', () => {
  const desk = createSalon();
  desk.addBooking(addVisitor(desk, {}, [30]), '2027-03-10T10:00', { status: 'cancelled' });
  expect(suggest(desk, 10, 11)).toEqual([]);
  expect(suggest(desk, 10, 11, '2027-03-11')).toHaveLength(1);
});

test('time that has passed is never offered', () => {
  const desk = createSalon({ now: '2027-03-10T13:10' });
  addVisitor(desk, {}, [30]);
  expect(suggest(desk, 9, 15)[0].span).toEqual({ start: 810, end: 870 });
  expect(suggest(desk, 9, 14)).toEqual([]);
  expect(suggest(desk, 9, 21, '2027-03-09')).toEqual([]);
});

test('never a client who is booked or whose service does not fit, and every offer can be booked', () => {
  const visitor = fc.record({
    daysAgo: fc.integer({ min: 1, max: 200 }),
    service: fc.constantFrom('basicGel', 'gelArt', 'extension', 'care', 'removal'),
    isBooked: fc.boolean(),
  });
  const holds = (visitors, from, quarters) => {
    const desk = createSalon();
    const eligible = visitors.flatMap(({ daysAgo, service, isBooked }) => {
      const line = desk.service(service);
      const client = addVisitor(desk, {}, [daysAgo], { services: [line] });
      if (isBooked) desk.addBooking(client, '2027-05-01T10:00');
      return !isBooked && daysAgo >= 21 && line.durationMin <= quarters * 15 ? client : [];
    });
    const suggestions = suggest(desk, from, from + quarters / 4);
    expect(suggestions).toHaveLength(Math.min(eligible.length, 5));
    for (const { client, services, span } of suggestions) {
      expect(eligible).toContain(client);
      expect(span.end).toBeLessThanOrEqual(from * 60 + quarters * 15);
      const request = {
        clientId: client.id,
        start: localTimeOf('2027-03-10', span.start),
        presetIds: services.map(({ presetId }) => presetId),
      };
      expect(createBooking(desk.salon, request, desk.context()).ok).toBe(true);
    }
  };
  const [hour, quarters] = [fc.integer({ min: 9, max: 17 }), fc.integer({ min: 1, max: 12 })];
  fc.assert(
    fc.property(fc.array(visitor, { minLength: 5, maxLength: 20 }), hour, quarters, holds),
    { seed: 8 },
  );
});

test.each([
  ['a steady four weeks', [88, 60, 31, 3], 28],
  ['four weeks with one long break', [180, 152, 59, 31, 3], 28],
  ['hands and feet on the same days', [31, 31, 17, 17, 3, 3], 14],
  ['nearly her interval', [69, 47, 25, 3], undefined],
  ['no pattern', [150, 50, 10, 3], undefined],
  ['only two visits', [38, 3], undefined],
])('the rhythm offered for %s', (_history, daysAgo, interval) => {
  const desk = createSalon();
  const client = addVisitor(desk, {}, daysAgo);
  expect(suggestedInterval(desk.salon, client)).toBe(interval);
});
