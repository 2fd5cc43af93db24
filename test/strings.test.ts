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
