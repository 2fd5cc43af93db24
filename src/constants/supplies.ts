import type { SERVICE_CATEGORIES } from './services';

/** The supply guide's contents. Each item's words are in the `supplies` strings. */
export const SUPPLIES = {
  gel: ['lamp', 'dehydrator', 'baseCoat', 'colourGel', 'topCoat'],
  art: ['linerBrushes', 'paintingGel', 'chrome', 'stones', 'gemGel'],
  extension: ['builderGel', 'tips', 'forms', 'acrylic', 'dustCollector'],
  care: ['nippers', 'files', 'softener', 'oil', 'disinfectant'],
  removal: ['acetone', 'wraps', 'drill', 'bits', 'sticks'],
  other: ['gloves', 'wipes', 'deskLight', 'armRest', 'footFile'],
} as const satisfies Record<(typeof SERVICE_CATEGORIES)[number], string[]>;
