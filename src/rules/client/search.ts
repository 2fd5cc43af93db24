import { getChoseong } from 'es-hangul';

import type { Client } from '@/types/client';
import { foldText } from '@/utils/foldText';
import { memoizeByReference } from '@/utils/memoize';

import { cleanPhone, digitsOf, looksLikePhone, nationalDigitsOf } from '../phone';

const HAS_HANGUL = /[ㄱ-ㅎ]/;
const KOREAN_INITIALS = /^[ㄱ-ㅎ]+$/;

const withoutSpaces = (text: string) => text.replace(/ /g, '');

const initialsOf = (name: string) => withoutSpaces(foldText(getChoseong(name)));

/** An international number is also found as it is dialled at home, with its leading zero. */
const phoneKeyOf = (phone = '') =>
  phone.startsWith('+') ? `${digitsOf(phone)} 0${nationalDigitsOf(phone)}` : digitsOf(phone);

export const searchKeysOf = memoizeByReference((client: Client) => {
  const { name, reading = '', phone, styleTags, cautionTags, preferences, notes } = client;
  const spellings = [name, reading].map(foldText);
  const names = ` ${spellings.join(' ')} ${spellings.map(withoutSpaces).join(' ')}`;
  const identity = `${names} ${phoneKeyOf(phone)} `;
  return {
    identity,
    everything: identity + foldText([...styleTags, ...cautionTags, preferences, notes].join(' ')),
    initials: HAS_HANGUL.test(names) ? ` ${initialsOf(name)} ${initialsOf(reading)}` : '',
  };
});

function wordsOf(query: string): string[] {
  if (!looksLikePhone(query)) return foldText(query).split(' ');
  const phone = cleanPhone(query);
  return [(phone.startsWith('+') && nationalDigitsOf(phone)) || digitsOf(phone)];
}

/**
 * The clients who match every word. First come those with a name that starts with the first word or
 * a phone that ends with it, then other names and phones, then tags and notes. Each of the three
 * groups keeps the order given.
 */
export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const [first, ...others] = wordsOf(query).map((word) => ({
    word,
    key: KOREAN_INITIALS.test(word) ? ('initials' as const) : ('everything' as const),
  }));
  if (!first?.word) return clients;

  const atEdge = looksLikePhone(query) ? `${first.word} ` : ` ${first.word}`;
  const best: Client[] = [];
  const named: Client[] = [];
  const noted: Client[] = [];
  for (const client of clients) {
    const keys = searchKeysOf(client);
    if (!keys[first.key].includes(first.word)) continue;
    if (!others.every(({ key, word }) => keys[key].includes(word))) continue;
    const identity = first.key === 'initials' ? keys.initials : keys.identity;
    if (identity.includes(atEdge)) best.push(client);
    else if (identity.includes(first.word)) named.push(client);
    else noted.push(client);
  }
  return best.concat(named, noted);
}
