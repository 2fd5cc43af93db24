import { LANGUAGES } from '@/constants/languages';
import { loadLanguage } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import { writeMessage } from '@/i18n/messageText';
import { fillTemplate, placeholdersIn } from '@/rules/message/fillTemplate';
import { fittingKind, subjectOf } from '@/rules/message/occasion';
import { recordMessage } from '@/rules/message/recordMessage';
import { deleteTemplate, saveTemplate, templatesOf } from '@/rules/message/templates';

import { createSalon, NOW } from '../support/salon';
import { addVisitor } from '../support/visits';

const TODAY = '2027-03-10';

async function wordingIn(language, currency = 'KRW') {
  const t = await loadLanguage(language);
  const formats = createFormats({ language, currency, t, device: { uses24HourClock: true } });
  return { t, formats, stock: t('messages.stock', { returnObjects: true }) };
}

describe('filling a template', () => {
  test.each(['$&', '{name}', '{date}', '$1 $$', '{{count}}'])(
    'the name %s stays as typed',
    (name) => {
      expect(fillTemplate('{name}, {date}, {name}', { name, date: 'Friday' })).toBe(
        `${name}, Friday, ${name}`,
      );
    },
  );

  test.each(['{Name}', '{ name }', '｛ｎａｍｅ｝'])('%s is read as a phone typed it', (typed) => {
    expect(fillTemplate(`Hi ${typed}!`, { name: 'Ana' })).toBe('Hi Ana!');
  });

  test('what has no value stays visible', () => {
    expect(fillTemplate('{time} {constructor} {^_^}', {})).toBe('{time} {constructor} {^_^}');
  });
});

describe('writing a message', () => {
  const desk = createSalon({ currency: 'BRL' });
  const facts = {
    name: 'Ana',
    start: '2027-03-11T14:30',
    services: [desk.service('pedicure'), { name: 'Cat eye' }],
    balance: 120_050,
    stamps: 3,
  };

  test('dates, money and stock services follow the message language', async () => {
    const body = '{date}|{time}|{balance}|{stamps}|{service}';
    const [portuguese, korean] = [await wordingIn('pt', 'BRL'), await wordingIn('ko', 'BRL')];
    expect(writeMessage(desk.salon, body, facts, portuguese).text).toMatch(
      /^quinta-feira, 11 de março\|14:30\|R\$\s1\.200,50\|3\/10\|/,
    );
    expect(writeMessage(desk.salon, body, facts, korean).text).toBe(
      `3월 11일 목요일|14:30|R$1,200.50|3/10|${korean.t('onboarding.stockPresets.pedicure')} + Cat eye`,
    );
  });

  test('a date with no booking behind it is reported as a blank', async () => {
    const undated = { ...facts, start: undefined, services: [] };
    expect(writeMessage(desk.salon, '{service} on {Date}', undated, await wordingIn('en'))).toEqual(
      {
        text: 'nails on {Date}',
        blanks: ['{Date}'],
      },
    );
  });

  test.each(LANGUAGES)(
    'each stock template in %s has the placeholders of the English',
    async (language) => {
      const placeholdersOf = ({ stock }) =>
        Object.values(stock).map((body) =>
          placeholdersIn(body)
            .map(({ typed }) => typed)
            .sort(),
        );
      expect(placeholdersOf(await wordingIn(language))).toEqual(
        placeholdersOf(await wordingIn('en')),
      );
    },
  );
});

describe('templates', () => {
  test('an edited one survives a change of language until she resets it', async () => {
    const desk = createSalon();
    const { stock } = await wordingIn('ja');
    const bodies = () => templatesOf(desk.salon, stock).map(({ body }) => body);
    desk.run(saveTemplate, { id: 'revisit', body: 'Come back' });
    desk.run(saveTemplate, { id: 'revisit', body: ' Come back, {name} ' });
    expect(desk.rows('templates')).toHaveLength(1);
    expect(bodies().slice(0, 2)).toEqual(['Come back, {name}', stock.birthday]);

    desk.run(deleteTemplate, { id: 'revisit' });
    expect(bodies()[0]).toBe(stock.revisit);
  });

  test('her own come last, and one that she deleted can be put back', async () => {
    const desk = createSalon();
    const { stock } = await wordingIn('en');
    desk.run(saveTemplate, { title: 'Holiday', body: 'Closed next week' });
    const added = templatesOf(desk.salon, stock).at(-1);
    expect(added).toMatchObject({ kind: 'general', title: 'Holiday' });
    desk.run(deleteTemplate, added);
    expect(desk.rows('templates')).toEqual([]);
    desk.run(saveTemplate, added);
    expect(desk.rows('templates')).toEqual([added]);
  });

  test.each([
    ['empty', { id: 'thanks', body: ' \n' }],
    ['empty', { title: ' ', body: 'Hello' }],
    ['tooLong', { title: 'x'.repeat(41), body: 'Hello' }],
    ['tooLong', { id: 'thanks', body: 'x'.repeat(10_001) }],
    ['unknownPlaceholder', { id: 'thanks', body: 'Hi {nmae}' }],
    ['unknownPlaceholder', { id: 'thanks', body: '{이름}님' }],
  ])('one is refused as %s', (code, draft) => {
    expect(createSalon().attempt(saveTemplate, draft).refusal).toEqual({ code });
  });
});

describe('the occasion', () => {
  const desk = createSalon();
  const late = addVisitor(desk, {}, [30]);
  const lateOnHerBirthday = addVisitor(desk, { birthday: '03-10' }, [30]);
  const [stranger, expected] = [desk.addClient(), desk.addClient()];
  const tomorrow = desk.addBooking(expected, '2027-03-11T10:00');
  const later = desk.addBooking(expected, '2027-04-01T10:00');

  test.each([
    ['revisit', { client: late }],
    ['birthday', { client: lateOnHerBirthday }],
    ['general', { client: stranger }],
    ['reminder', { client: expected }],
    ['confirmation', { client: expected, booking: later }],
    ['thanks', { client: expected, booking: { ...later, status: 'completed' } }],
    ['opening', { client: late, start: '2027-03-12T10:00' }],
  ])('starts from the %s template', (kind, occasion) => {
    expect(fittingKind(desk.salon, occasion, TODAY)).toBe(kind);
  });

  test('a reminder is about the booking in hand, or else her next, or is not offered', () => {
    const about = (occasion) => subjectOf(desk.salon, occasion, 'reminder', TODAY);
    expect(about({ client: expected, booking: later })).toBe(later);
    expect(about({ client: expected })).toBe(tomorrow);
    expect(about({ client: late })).toBeUndefined();
  });

  test('a sent reminder marks the client and that booking only', () => {
    desk.run(recordMessage, { clientId: expected.id, remindedOf: tomorrow.id });
    expect(desk.find('clients', expected.id).lastMessagedAt).toBe(NOW);
    expect(desk.find('bookings', tomorrow.id).remindedAt).toBe(NOW);
    expect(desk.find('bookings', later.id).remindedAt).toBeUndefined();
  });
});
