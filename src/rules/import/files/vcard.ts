import { IMPORT_LIMITS } from '@/constants/import';
import type { ContactCard } from '@/types/import';
import type { Work } from '@/utils/work';

import { partsOf, propertiesIn, type Property, textOf } from './vcardProperties';

export const isVcard = (text: string): boolean => /^[ \t]*BEGIN:VCARD/im.test(text.slice(0, 1000));

const isPreferred = ({ parameters }: Property) => Number(/pref(?!=[2-9])/i.test(parameters));

function cardOf(properties: readonly Property[]): ContactCard {
  const all = (name: string) => properties.filter((property) => property.name === name);
  const text = (name: string) => textOf(all(name)[0]);
  const joined = (name: string) => [...new Set(all(name).map(textOf))].join('\n');
  const labels = new Map(all('X-ABLABEL').map((label) => [label.group, textOf(label)]));

  const [familyName, givenName, middleName] = partsOf(all('N')[0]);
  const nickname = text('NICKNAME');
  const company = familyName || givenName || nickname ? '' : partsOf(all('ORG')[0])[0];
  // Japanese phones keep the furigana in a property that was meant for a recording.
  const sound = all('SOUND').find(({ parameters }) => /X-IRMC-N/i.test(parameters));
  return {
    name: text('FN') || company,
    familyName,
    givenName,
    middleName: middleName?.replace(/,/g, ' '),
    nickname,
    reading: partsOf(sound).join(' '),
    givenReading: text('X-PHONETIC-FIRST-NAME'),
    familyReading: text('X-PHONETIC-LAST-NAME'),
    birthday: text('BDAY'),
    notes: joined('NOTE'),
    tags: joined('CATEGORIES'),
    phones: all('TEL')
      .sort((a, b) => isPreferred(b) - isPreferred(a))
      .map((phone) => ({
        label: `${phone.parameters} ${labels.get(phone.group) ?? ''}`,
        number: textOf(phone).replace(/^tel:/i, ''),
      })),
  };
}

/** Versions 2.1, 3.0 and 4.0. It stops at the first card past the limit. */
export function* readVcards(text: string): Work<ContactCard[]> {
  const cards: ContactCard[] = [];
  let open: Property[] | undefined;
  for (const [property, end] of propertiesIn(text)) {
    if (property.name !== 'BEGIN' && property.name !== 'END') {
      open?.push(property);
      continue;
    }
    if (open) cards.push(cardOf(open));
    open = property.name === 'BEGIN' ? [] : undefined;
    if (cards.length > IMPORT_LIMITS.rows) break;
    yield Math.min(end / text.length, 1);
  }
  return open ? [...cards, cardOf(open)] : cards;
}
