import type { Currency } from '@/constants/currencies';
import type { DayHours } from '@/types/settings';

import { checkHours, type HoursRefusal } from '../hours';
import { type StockNames, stockPresets } from '../presets/stock';
import { addRow, updateSettings } from '../salon/changes';
import { accept, type Rule } from '../salon/rule';
import { defaultStampRule } from './defaults';

interface OnboardingAnswers {
  currency: Currency;
  hours: DayHours[];
  presetNames: StockNames;
}

export const finishOnboarding: Rule<OnboardingAnswers, undefined, HoursRefusal> = (
  salon,
  { currency, hours, presetNames },
  { now, newId },
) => {
  // A second tap must not seed the presets again.
  if (salon.settings.onboardedAt) return accept('onboarded', []);
  const checked = checkHours(hours);
  if (!checked.ok) return checked;
  return accept('onboarded', [
    updateSettings({
      currency,
      hours: checked.hours,
      stampRule: defaultStampRule(currency),
      onboardedAt: now,
    }),
    ...stockPresets(currency, presetNames, newId).map((preset) => addRow('presets', preset)),
  ]);
};
