import type { Client, TagKind } from '@/types/client';
import type { Table } from '@/types/salon';
import { foldText } from '@/utils/foldText';
import { memoizeByReference } from '@/utils/memoize';

/** Drops blanks, and keeps the first spelling of "French" and "french". */
export function uniqueTags(tags: readonly string[]): string[] {
  const spellings = new Map<string, string>();
  for (const tag of tags) {
    const key = tagKeyOf(tag);
    if (key && !spellings.has(key)) spellings.set(key, tag.trim());
  }
  return [...spellings.values()];
}

/** Accents count here, unlike in a search: Vietnamese "da" is skin and "đá" is rhinestones. */
export const tagKeyOf = (tag: string): string => tag.normalize('NFKC').trim().toLowerCase();

export const splitTags = (typed: string): string[] => uniqueTags(typed.split(/[,，、;\n]/));

const countTags = (kind: TagKind) =>
  memoizeByReference((page: readonly Client[]) => {
    const counts = new Map<string, number>();
    for (const tag of page.flatMap((client) => client[kind])) {
      counts.set(tag, (counts.get(tag) ?? 0) + 1);
    }
    return counts;
  });

const countsOnPage = { styleTags: countTags('styleTags'), cautionTags: countTags('cautionTags') };

/** The most used first. */
export function tagsInUse(clients: Table<Client>, kind: TagKind): string[] {
  const totals = new Map<string, number>();
  for (const page of Object.values(clients)) {
    countsOnPage[kind](page).forEach((count, tag) =>
      totals.set(tag, (totals.get(tag) ?? 0) + count),
    );
  }
  const ranked = [...totals].sort(
    ([a, usesOfA], [b, usesOfB]) => usesOfB - usesOfA || (a < b ? -1 : 1),
  );
  return uniqueTags(ranked.map(([tag]) => tag));
}

/** The known tags that are not chosen yet and that hold what she has typed so far. */
export function suggestTags(known: readonly string[], chosen: readonly string[], typed: string) {
  const taken = new Set(chosen.map(tagKeyOf));
  const sought = foldText(typed);
  return known.filter((tag) => !taken.has(tagKeyOf(tag)) && foldText(tag).includes(sought));
}
