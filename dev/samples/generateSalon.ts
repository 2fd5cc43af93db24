import type { TFunction } from 'i18next';

import type { Currency } from '@/constants/currencies';
import { type Language, LANGUAGES } from '@/constants/languages';
import { loadLanguage } from '@/i18n';
import { cancelBooking, markNoShow } from '@/rules/booking/status';
import { addTimeOff } from '@/rules/booking/timeOff';
import { saveClient } from '@/rules/client/saveClient';
import { saveExpense } from '@/rules/expense/expenses';
import { enterDueExpenses } from '@/rules/expense/repeats';
import { emptySalon } from '@/rules/salon/document';
import { defaultSettings } from '@/rules/settings/defaults';
import { finishOnboarding } from '@/rules/settings/onboarding';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { addDays, dayOf, daysIn } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { generateClientDetails } from './clientDetails';
import { createClientPool } from './clientPool';
import { addDemoRecords } from './demoRecords';
import { NAME_SETS } from './names';
import { createRandom, type Random } from './random';
import { createSalonBuilder } from './salonBuilder';
import { bookDay, checkOutBookings, getScaledPrice, recordExpenses } from './simulateDay';

const SAMPLE_SIZES = {
  demo: { clientCount: 84, visitCount: 720, visitsPerDay: 3 },
  usual: { clientCount: 500, visitCount: 5000, visitsPerDay: 6 },
  tenfold: { clientCount: 5000, visitCount: 50_000, visitsPerDay: 6 },
};

export type SampleName = keyof typeof SAMPLE_SIZES;

export const SAMPLE_NAMES = Object.keys(SAMPLE_SIZES) as SampleName[];

export interface SampleOptions {
  name: SampleName;
  now: LocalTime;
  seed?: number;
  language?: Language;
  currency?: Currency;
}

const REVISIT_DAYS = 25;
const BOOKED_AHEAD_DAYS = 14;

function createOnboardedSalon(
  { name, now, language = 'en', currency = 'USD' }: SampleOptions,
  random: Random,
  t: TFunction,
) {
  const { salonName } = NAME_SETS[language];
  const settings = { ...defaultSettings({ languages: [language] }), salonName };
  const builder = createSalonBuilder(emptySalon(settings), now, random.nextId);
  const presetNames = t('onboarding.stockPresets', { returnObjects: true });
  builder.runRule(finishOnboarding, { currency, hours: settings.hours, presetNames });
  const rent = { category: 'rent' as const, amount: getScaledPrice(builder, 18), note: '' };
  builder.runRule(saveExpense, { ...rent, date: `${now.slice(0, 7)}-01`, every: 'month' });
  if (name === 'demo') {
    const hours = { from: '13:00', to: '13:30' };
    builder.runRule(addTimeOff, { label: '', firstDay: dayOf(now), hours });
  }
  return builder;
}

/** Builds a salon through the app's own rules, with a history that ends at `options.now`. */
export async function generateSalon(options: SampleOptions): Promise<Salon> {
  const { name, now, seed = 1, language = 'en' } = options;
  const { clientCount, visitCount, visitsPerDay } = SAMPLE_SIZES[name];
  const t = await loadLanguage(language);
  const random = createRandom(seed);
  const today = dayOf(now);
  const firstDay = addDays(today, -Math.ceil(visitCount / visitsPerDay));
  const builder = createOnboardedSalon({ ...options, now: `${firstDay}T08:00` }, random, t);

  const takeClientId = createClientPool({
    clientCount,
    visitCount,
    activeCount: REVISIT_DAYS * visitsPerDay,
    random,
    createClient() {
      const nameLanguage = name === 'demo' ? language : random.pickItem(LANGUAGES);
      return builder.runRule(saveClient, generateClientDetails(random, nameLanguage, t)).id;
    },
  });
  let scheduleRandom = random;
  const bookClients = (day: string, length: number) =>
    bookDay(builder, scheduleRandom, day, Array.from({ length }, takeClientId));

  for (const day of daysIn({ from: firstDay, to: addDays(today, -1) })) {
    builder.now = `${day}T21:00`;
    for (const { id } of bookClients(day, random.nextBoolean(15) ? 1 : 0)) {
      if (random.nextBoolean(30)) builder.runRule(markNoShow, { bookingId: id });
      else builder.runRule(cancelBooking, { bookingId: id });
    }
    checkOutBookings(builder, random, bookClients(day, visitsPerDay));
    recordExpenses(builder, random, day);
  }

  // The benchmark samples get the same calendar from today on, so that only their history differs.
  if (name !== 'demo') scheduleRandom = createRandom(seed);
  builder.now = now;
  builder.runRule(enterDueExpenses, undefined);
  const endedBookings = bookClients(today, Math.max(4, visitsPerDay)).filter(
    ({ start, durationMin }) => minuteOf(start) + durationMin <= minuteOf(now),
  );
  checkOutBookings(builder, random, endedBookings);
  for (let offset = 1; offset <= BOOKED_AHEAD_DAYS; offset++) {
    const occupancy = 1 - (offset - 1) / BOOKED_AHEAD_DAYS;
    bookClients(addDays(today, offset), Math.round(visitsPerDay * occupancy));
  }
  if (name === 'demo') addDemoRecords(builder);
  return builder.salon;
}
