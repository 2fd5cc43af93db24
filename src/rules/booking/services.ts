import type { ServiceLine } from '@/types/preset';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { activePresets, lineOf } from '../presets/menu';
import { visitsOf } from '../visits';

/** A line with no preset, such as a product, is known by its name. */
export const serviceKeyOf = (line: ServiceLine): string => line.presetId ?? line.name;

/** Lines already `booked` keep their price. The rest come from today's menu, or are left out. */
export function servicesFor(
  salon: Tables<'presets'>,
  keys: readonly string[],
  booked: readonly ServiceLine[] = [],
): ServiceLine[] {
  const offered = [...booked, ...activePresets(salon.presets).map(lineOf)];
  return [...new Set(keys)].flatMap(
    (key) => offered.find((line) => serviceKeyOf(line) === key) ?? [],
  );
}

/** What she had at her latest visit that names any service, at today's prices. */
export function lastServicesOf(salon: Tables<'presets' | 'bookings'>, clientId: string) {
  const visit = visitsOf(salon, clientId).findLast(({ presetIds }) => presetIds.length > 0);
  return servicesFor(salon, visit?.presetIds ?? []);
}

export const listPriceOf = (services: readonly ServiceLine[]): number =>
  sumBy(services, (line) => line.price);

export const durationOf = (services: readonly ServiceLine[]): number =>
  sumBy(services, (line) => line.durationMin);
