export const SERVICE_CATEGORIES = ['gel', 'art', 'extension', 'care', 'removal', 'other'] as const;

export const STOCK_PRESET_KEYS = [
  'basicGel',
  'gelArt',
  'extension',
  'care',
  'removal',
  'pedicure',
] as const;

export type StockPresetKey = (typeof STOCK_PRESET_KEYS)[number];
