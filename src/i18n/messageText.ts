import type { TFunction } from 'i18next';

import { fillTemplate, placeholdersIn } from '@/rules/message/fillTemplate';
import type { Subject } from '@/rules/message/occasion';
import type { StockBodies } from '@/rules/message/templates';
import { findRow } from '@/rules/salon/queries';
import type { SalonParts } from '@/types/salon';
import { dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import type { Formats } from './formats';

/** The words and formats of the language in which she writes to clients. */
export interface MessageWording {
  t: TFunction;
  formats: Formats;
  stock: StockBodies;
}

interface MessageFacts extends Subject {
  name: string;
  balance: number;
  stamps: number;
}

/** `blanks` are the placeholders, as typed, that there was nothing to fill with. */
export function writeMessage(
  salon: SalonParts<'presets' | 'settings'>,
  body: string,
  { name, start, services, balance, stamps }: MessageFacts,
  { t, formats }: MessageWording,
) {
  // A service that she has not renamed can be named in the client's language too.
  const serviceNames = services.map((line) => {
    const stockKey = findRow(salon, 'presets', line.presetId)?.stockKey;
    return stockKey ? t(`onboarding.stockPresets.${stockKey}`) : line.name;
  });
  const values = {
    name,
    date: start && formats.longDate(dayOf(start)),
    time: start && formats.time(minuteOf(start)),
    service: serviceNames.join(' + ') || t('messages.anyService'),
    balance: formats.money(balance),
    stamps: `${stamps}/${salon.settings.stampRule.target}`,
  };
  return {
    text: fillTemplate(body, values),
    blanks: placeholdersIn(body)
      .filter((found) => found.name && values[found.name] === undefined)
      .map(({ typed }) => typed),
  };
}
