import type { Language } from '@/constants/languages';

import type { StockNames } from '../presets/stock';
import { updateRow, updateSettings } from '../salon/changes';
import { allRows } from '../salon/queries';
import { accept, type Rule } from '../salon/rule';

/** Renames the stock presets, and never one that she has edited. */
export const changeLanguage: Rule<{ language: Language; presetNames: StockNames }> = (
  salon,
  { language, presetNames },
) =>
  accept('languageChanged', [
    updateSettings({ language }),
    ...allRows(salon.presets).flatMap((preset) =>
      preset.stockKey ? updateRow('presets', preset, { name: presetNames[preset.stockKey] }) : [],
    ),
  ]);
