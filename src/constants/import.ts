export const IMPORT_LIMITS = { rows: 20_000, megabytes: 50, columns: 256, stamps: 100 } as const;

export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** For this long the import screen offers to take the latest import back. */
export const UNDO_IMPORT_DAYS = 7;

/** What a column can hold, in the order in which she is offered them. */
export const COLUMN_ROLES = [
  'name',
  'mobile',
  'phone',
  'birthday',
  'notes',
  'tags',
  'cautions',
  'vip',
  'balance',
  'stamps',
  'lastVisit',
  'givenName',
  'middleName',
  'familyName',
  'nickname',
  'reading',
  'givenReading',
  'familyReading',
  'countryCode',
  'areaCode',
  'birthMonth',
  'preferences',
  'revisitDays',
  'noShows',
  'doNotPost',
] as const;

/** The encodings that spreadsheets in the app's languages are saved in, each in its own words. */
export const ENCODINGS = {
  'UTF-8': 'Unicode',
  'UTF-16': 'Unicode',
  'EUC-KR': '한국어',
  Shift_JIS: '日本語',
  'EUC-JP': '日本語',
  'windows-1258': 'Tiếng Việt',
  'windows-874': 'ไทย',
  'windows-1252': 'English, Português',
  macintosh: 'English, Português',
} as const;

export type Encoding = keyof typeof ENCODINGS;
