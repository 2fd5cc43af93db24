import { CURRENCIES, type Currency } from '@/constants/currencies';
import { STOCK_PRESET_KEYS, type StockPresetKey } from '@/constants/services';
import type { ServiceCategory, ServicePreset } from '@/types/preset';
import { minorPerMajor } from '@/utils/money';

export type StockNames = Record<StockPresetKey, string>;

interface StockPreset {
  category: ServiceCategory;
  durationMin: number;
  timesGelPrice: number;
}

const STOCK: Record<StockPresetKey, StockPreset> = {
  basicGel: { category: 'gel', durationMin: 60, timesGelPrice: 1 },
  gelArt: { category: 'art', durationMin: 90, timesGelPrice: 1.4 },
  extension: { category: 'extension', durationMin: 120, timesGelPrice: 1.9 },
  care: { category: 'care', durationMin: 45, timesGelPrice: 0.55 },
  removal: { category: 'removal', durationMin: 30, timesGelPrice: 0.3 },
  pedicure: { category: 'other', durationMin: 75, timesGelPrice: 1.2 },
};

/** A multiple of the local price of a gel set, rounded as a price list would be. */
export function stockPrice(currency: Currency, timesGelPrice: number): number {
  const { gelPrice, priceStep } = CURRENCIES[currency];
  return Math.round((gelPrice * timesGelPrice) / priceStep) * priceStep * minorPerMajor(currency);
}

export const stockPresets = (
  currency: Currency,
  names: StockNames,
  newId: () => string,
): ServicePreset[] =>
  STOCK_PRESET_KEYS.map((stockKey, sortOrder) => ({
    id: newId(),
    name: names[stockKey],
    category: STOCK[stockKey].category,
    durationMin: STOCK[stockKey].durationMin,
    price: stockPrice(currency, STOCK[stockKey].timesGelPrice),
    active: true,
    sortOrder,
    stockKey,
  }));
