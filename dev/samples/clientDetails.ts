import type { TFunction } from 'i18next';

import type { Language } from '@/constants/languages';
import type { ClientDetails } from '@/rules/client/saveClient';
import { A_LEAP_YEAR } from '@/types/client';
import { addDays } from '@/utils/days';

import { NAME_SETS } from './names';
import type { Random } from './random';

/** `nameLanguage` selects the name, phone and notes; `t` supplies the tags. */
export function generateClientDetails(
  random: Random,
  nameLanguage: Language,
  t: TFunction,
): ClientDetails {
  const { givenNames, familyNames, format, phonePattern, notes } = NAME_SETS[nameLanguage];
  const [given = '', givenReading] = random.pickItem(givenNames.split(' ')).split('/');
  const [family = '', familyReading] = random.pickItem(familyNames.split(' ')).split('/');
  const pickTags = (kind: 'styleTags' | 'cautionTags', percent: number) =>
    random.nextBoolean(percent)
      ? [random.pickItem(t(`clients.tags.common.${kind}`).split(', '))]
      : [];
  return {
    name: format(given, family),
    reading: givenReading && familyReading && format(givenReading, familyReading),
    phone: phonePattern.replace(/#/g, () => random.nextDigits(1)),
    birthday: random.nextBoolean(70)
      ? addDays(`${A_LEAP_YEAR}-01-01`, random.nextInt(0, 365)).slice(5)
      : undefined,
    notes: random.nextBoolean(30) ? random.pickItem(notes) : '',
    styleTags: [...pickTags('styleTags', 70), ...pickTags('styleTags', 30)],
    cautionTags: pickTags('cautionTags', 25),
    isVip: random.nextBoolean(12),
    revisitDays: random.pickItem([28, 28, 35]),
  };
}
