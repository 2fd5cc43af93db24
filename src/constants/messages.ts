/** Each kind has one stock template. In the order in which they are offered. */
export const MESSAGE_KINDS = [
  'revisit',
  'birthday',
  'general',
  'confirmation',
  'reminder',
  'thanks',
  'opening',
] as const;

/** Written `{name}` in a template, in every language. */
export const PLACEHOLDERS = ['name', 'date', 'time', 'service', 'balance', 'stamps'] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

export const CHANNELS = ['sms', 'share', 'copy'] as const;

export type Channel = (typeof CHANNELS)[number];
