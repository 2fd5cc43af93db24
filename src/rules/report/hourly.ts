import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { findRow } from '../salon/queries';
import { countedPayments } from './report';

interface ServiceWork {
  presetId: string;
  name: string;
  income: number;
  minutes: number;
  timesSold: number;
}

const perHour = (income: number, minutes: number) => Math.round((income * 60) / minutes);

/** A refund takes money off a service and gives no time back. Products and fees take no time. */
function workByService(salon: Tables<'payments' | 'presets'>, range: DayRange): ServiceWork[] {
  const services = new Map<string, ServiceWork>();
  for (const { kind, lines } of countedPayments(salon, range)) {
    for (const line of lines) {
      const { presetId } = line;
      if (!presetId) continue;
      let work = services.get(presetId);
      if (!work) {
        const { name } = findRow(salon, 'presets', presetId) ?? line;
        services.set(presetId, (work = { presetId, name, income: 0, minutes: 0, timesSold: 0 }));
      }
      work.income += line.income;
      if (kind !== 'sale') continue;
      work.minutes += line.durationMin;
      work.timesSold++;
    }
  }
  return [...services.values()].filter(({ minutes }) => minutes > 0);
}

/** Best first. Undefined when she sold no timed service in the range. */
export function hourlyEarnings(salon: Tables<'payments' | 'presets'>, range: DayRange) {
  const services = workByService(salon, range)
    .map((work) => ({ ...work, rate: perHour(work.income, work.minutes) }))
    .sort((a, b) => b.rate - a.rate);
  const last = services.at(-1);
  if (!last) return undefined;

  const income = sumBy(services, (work) => work.income);
  const minutes = sumBy(services, (work) => work.minutes);
  const average = perHour(income, minutes);
  const averagePrice = Math.round(last.income / last.timesSold);
  const matchingPrice = Math.round((income * last.minutes) / (minutes * last.timesSold));
  const weakest =
    matchingPrice > averagePrice ? { name: last.name, averagePrice, matchingPrice } : undefined;
  return { services, average, weakest };
}
