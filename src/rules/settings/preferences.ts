import type { Settings } from '@/types/settings';

import { updateSettings } from '../salon/changes';
import { accept, type Rule } from '../salon/rule';

/** Language, currency and hours affect other records, so each has a rule of its own. */
type Preferences = Omit<Settings, 'language' | 'currency' | 'hours' | 'onboardedAt'>;

export const changePreferences: Rule<Partial<Preferences>> = (_salon, preferences) =>
  accept('preferencesChanged', [updateSettings(preferences)]);
