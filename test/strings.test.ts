import { LANGUAGES } from '@/constants/languages';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const stringsOf = (language) => flatten(require(`@/i18n/locales/${language}`).default);

const placeholdersIn = (text) => [...new Set(text.match(/\{+\w+(?:, \w+)?\}+/g))].sort();

const shapeOf = (strings) =>
  Object.fromEntries(strings.map(([key, text]) => [key, placeholdersIn(text)]));

const english = stringsOf('en');

test.each(LANGUAGES)(
  '%s has the keys and placeholders of English, and no empty text',
  (language) => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const expected = english.filter(([key]) => hasSingular || !key.endsWith('_one'));
    expect(shapeOf(stringsOf(language))).toEqual(shapeOf(expected));
    expect(stringsOf(language).filter(([, text]) => text === '')).toEqual([]);
  },
);

test.each(['ko', 'ja', 'th'])('no sentence in %s was left in English', (language) => {
  const isEnglishSentence = (text) => /\b[a-z]+ [a-z]+ [a-z]+\b/.test(text);
  expect(stringsOf(language).filter(([, text]) => isEnglishSentence(text))).toEqual([]);
});

/** Pairs of [title key of a screen, label key of a control that opens it]. */
const SCREEN_LINKS = [
  ['backup.title', 'settings.links.backup'],
  ['backup.restore.title', 'settings.links.restore'],
  ['backup.restore.title', 'onboarding.restore'],
  ['clients.form.newTitle', 'clients.add'],
  ['clients.form.newTitle', 'common.dial.client'],
  ['common.dial.expense', 'expenses.add'],
  ['expenses.title', 'home.shortcuts.expenses'],
  ['followUps.reminder.title', 'settings.links.reminder'],
  ['gaps.title', 'calendar.fillGap'],
  ['importer.title', 'clients.empty.import'],
  ['importer.title', 'settings.links.import'],
  ['loyalty.coupons', 'settings.links.coupons'],
  ['loyalty.stamps.title', 'settings.links.stampRule'],
  ['messages.templates.title', 'settings.links.templates'],
  ['portfolio.add', 'common.dial.photo'],
  ['portfolio.title', 'home.shortcuts.portfolio'],
  ['posters.story.title', 'calendar.poster'],
  ['supplies.title', 'home.shortcuts.supplies'],
  ['supplies.title', 'settings.links.supplies'],
  ['timeOff.title', 'settings.links.timeOff'],
];

test.each(LANGUAGES)('in %s a link has the title of the screen that it opens', (language) => {
  const texts = Object.fromEntries(stringsOf(language));
  const mismatches = SCREEN_LINKS.filter(([title, link]) => texts[title] !== texts[link]);
  expect(mismatches).toEqual([]);
});

/** Pairs of [accessible name key, visible label key] of one control (WCAG 2.5.3). */
const NAMED_CONTROLS = [
  ['followUps.remindName', 'followUps.remind'],
  ['gaps.bookName', 'gaps.book'],
  ['importer.dateOrder.swapField', 'importer.dateOrder.swap'],
  ['ledger.debt.settleTitle', 'ledger.debt.settle'],
  ['messages.to', 'messages.action'],
];

test.each(LANGUAGES)('in %s an accessible name contains its visible label', (language) => {
  const texts = Object.fromEntries(stringsOf(language));
  const mismatches = NAMED_CONTROLS.filter(([name, label]) => !texts[name].includes(texts[label]));
  expect(mismatches).toEqual([]);
});

test('no Korean particle depends on the final sound of a placeholder', () => {
  const variableParticle = /\}(?:[은는이가을를과와로]|으로|\(으\)로)(?![가-힣])/;
  expect(stringsOf('ko').filter(([, text]) => variableParticle.test(text))).toEqual([]);
});
