import { type Placeholder, PLACEHOLDERS } from '@/constants/messages';

export type PlaceholderValues = Partial<Record<Placeholder, string>>;

// Phone keyboards add capitals and spaces, and a Japanese one types full-width braces and letters.
const IN_BRACES = /[{｛]\s*([\p{L}\p{M}]+)\s*[}｝]/gu;

const placeholderNamed = (word = '') =>
  PLACEHOLDERS.find((name) => name === word.normalize('NFKC').toLowerCase());

/** Every word in braces as she typed it, with the placeholder that it names, if any. */
export const placeholdersIn = (body: string) =>
  Array.from(body.matchAll(IN_BRACES), ([typed, word]) => ({
    typed,
    name: placeholderNamed(word),
  }));

/** One pass, so a name such as `$&` or `{name}` stays as typed. What has no value stays too. */
export const fillTemplate = (body: string, values: PlaceholderValues): string =>
  body.replace(IN_BRACES, (typed, word: string) => {
    const name = placeholderNamed(word);
    return (name && values[name]) ?? typed;
  });
