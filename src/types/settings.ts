import { z } from 'zod';

import { CURRENCY_CODES } from '../constants/currencies';
import { LANGUAGES } from '../constants/languages';
import { SLOT_STEPS } from '../constants/limits';
import { stampRuleSchema } from './loyalty';
import { clockTimeSchema, localTimeSchema } from './primitives';

const dayHoursSchema = z.object({ open: z.boolean(), from: clockTimeSchema, to: clockTimeSchema });
export type DayHours = z.infer<typeof dayHoursSchema>;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  /** Absent when messages follow the app's language. */
  messageLanguage: z.enum(LANGUAGES).optional(),
  theme: z.enum(['system', 'light', 'dark']),
  salonName: z.string(),
  /** Monday first. */
  hours: z.array(dayHoursSchema).length(7),
  slotStepMin: z.literal(SLOT_STEPS),
  reminderTime: clockTimeSchema,
  currency: z.enum(CURRENCY_CODES),
  stampRule: stampRuleSchema,
  analyticsOptIn: z.boolean(),
  onboardedAt: localTimeSchema.optional(),
  lastBackupAt: localTimeSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
