import type { UpcomingBirthday } from '@/rules/followUp/birthdays';
import type { ExpectedClient, FollowUps } from '@/rules/followUp/followUps';
import type { UnbookedClient } from '@/rules/followUp/overdue';

import { type Filter, type Group, GROUPS } from './groups';

/** The row limit per group under the `all` filter, which keeps every group within reach. */
const PREVIEW_ROW_COUNT = 5;

export type FollowUpEntry =
  | ({ group: 'overdue' } & UnbookedClient)
  | ({ group: 'birthdays' } & UpcomingBirthday)
  | ({ group: 'tomorrow' } & ExpectedClient);

export type ListItem =
  | { type: 'heading' | 'emptyNote' | 'showAll'; group: Group }
  | { type: 'entry'; entry: FollowUpEntry };

export function getItemKey(item: ListItem): string {
  if (item.type !== 'entry') return `${item.group}/${item.type}`;
  const { entry } = item;
  return `${entry.group}/${entry.group === 'tomorrow' ? entry.booking.id : entry.client.id}`;
}

function buildGroupItems(followUps: FollowUps, group: Group, rowLimit: number): ListItem[] {
  const entryItems = followUps[group].slice(0, rowLimit).map((row): ListItem => {
    const entry = { group, ...row } as FollowUpEntry;
    return { type: 'entry', entry };
  });
  return [{ type: 'heading', group }, ...entryItems];
}

function buildGroupPreview(followUps: FollowUps, group: Group): ListItem[] {
  const items = buildGroupItems(followUps, group, PREVIEW_ROW_COUNT);
  const rowCount = followUps[group].length;
  if (rowCount === 0) items.push({ type: 'emptyNote', group });
  if (rowCount > PREVIEW_ROW_COUNT) items.push({ type: 'showAll', group });
  return items;
}

/** Returns an empty array when no entry matches `filter`. Debts are rendered separately. */
export function buildListItems(followUps: FollowUps, filter: Filter, rowLimit: number): ListItem[] {
  const hasRows = (group: Group) => followUps[group].length > 0;
  if (filter === 'owed') return [];
  if (filter !== 'all') return hasRows(filter) ? buildGroupItems(followUps, filter, rowLimit) : [];
  return GROUPS.some(hasRows) ? GROUPS.flatMap((group) => buildGroupPreview(followUps, group)) : [];
}
