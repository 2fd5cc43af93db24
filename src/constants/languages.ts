export const LANGUAGES = ['en', 'ko', 'ja', 'vi', 'th', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language in its own words, so that she can find hers whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  vi: 'Tiếng Việt',
  th: 'ไทย',
  pt: 'Português',
};
