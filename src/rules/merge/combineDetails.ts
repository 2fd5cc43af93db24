import { CLIENT_LIMITS } from '@/constants/clients';
import { DEFAULT_REVISIT_DAYS, TEXT_LIMITS } from '@/constants/limits';
import type { ImportedClient } from '@/types/import';

import { tagKeyOf, uniqueTags } from '../client/tags';
import { nationalDigitsOf } from '../phone';

type Details = ImportedClient['details'];

/** What to call each displaced value in the notes. */
export type DetailLabels = Record<
  'name' | 'reading' | 'phone' | 'birthday' | 'revisitDays' | 'tipSizes',
  string
>;

const ownInterval = ({ revisitDays }: Details) =>
  revisitDays === DEFAULT_REVISIT_DAYS ? undefined : revisitDays;

const paragraphs = (...texts: (string | undefined)[]) =>
  [...new Set(texts.filter(Boolean))].join('\n');

/** The other's values for fields that hold only one, and that the kept client has filled differently. */
function displacedValues(kept: Details, other: Details) {
  const differs = (hers?: string, theirs?: string, keyOf = tagKeyOf) =>
    hers && theirs && keyOf(hers) !== keyOf(theirs) ? theirs : undefined;
  const hasOtherSizes = other.tipSizes?.some((size, at) => differs(kept.tipSizes?.[at], size));
  return {
    name: differs(kept.name, other.name),
    reading: differs(kept.reading, other.reading),
    phone: differs(kept.phone, other.phone, nationalDigitsOf),
    birthday: differs(kept.birthday, other.birthday),
    revisitDays: differs(ownInterval(kept)?.toString(), ownInterval(other)?.toString()),
    tipSizes: hasOtherSizes ? other.tipSizes?.map((size) => size || '–').join(' ') : undefined,
  };
}

/** Two records of one person as one. Nothing is lost: what has no room goes to the notes. */
export function combineDetails(kept: Details, other: Details, labels?: DetailLabels) {
  const displaced = Object.entries(displacedValues(kept, other)).map(([field, value]) =>
    value && labels ? `${labels[field as keyof DetailLabels]}: ${value}` : value,
  );
  return {
    name: kept.name,
    reading: kept.reading ?? other.reading,
    phone: kept.phone ?? other.phone,
    birthday: kept.birthday ?? other.birthday,
    photoUri: kept.photoUri ?? other.photoUri,
    preferences: paragraphs(kept.preferences, other.preferences),
    notes: paragraphs(kept.notes, other.notes, ...displaced),
    styleTags: uniqueTags([kept, other].flatMap(({ styleTags = [] }) => styleTags)),
    cautionTags: uniqueTags([kept, other].flatMap(({ cautionTags = [] }) => cautionTags)),
    isVip: Boolean(kept.isVip || other.isVip),
    doNotPost: kept.doNotPost || other.doNotPost,
    revisitDays: ownInterval(kept) ?? other.revisitDays ?? DEFAULT_REVISIT_DAYS,
    tipSizes:
      kept.tipSizes?.map((size, at) => size || (other.tipSizes?.[at] ?? '')) ?? other.tipSizes,
    lastMessagedAt: [kept, other]
      .flatMap(({ lastMessagedAt = [] }) => lastMessagedAt)
      .sort()
      .at(-1),
  } satisfies Details;
}

export function fitsOneClient(combined: ReturnType<typeof combineDetails>): boolean {
  const { notes, preferences, styleTags, cautionTags } = combined;
  return (
    Math.max(notes.length, preferences.length) <= TEXT_LIMITS.note &&
    Math.max(styleTags.length, cautionTags.length) <= CLIENT_LIMITS.tags
  );
}
