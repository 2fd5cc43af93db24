import type { FollowUps } from '@/rules/followUp/followUps';
import type { Tone } from '@/theme/palette';

import type { IconName } from '../common/Icon';

export const GROUPS = ['overdue', 'birthdays', 'tomorrow'] as const;

export type Group = (typeof GROUPS)[number];

export const GROUP_LOOKS: Record<Group, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'account-clock-outline', tone: 'warning' },
  birthdays: { icon: 'cake-variant-outline', tone: 'gold' },
  tomorrow: { icon: 'calendar-clock-outline', tone: 'info' },
};

/** How many of a group show beside the others, so that a long one cannot bury the next. */
const PREVIEW_ROWS = 5;

export type Person = { [Each in Group]: { group: Each } & FollowUps[Each][number] }[Group];

export type Line = { key: string } & (
  | { type: 'heading' | 'nobody' | 'more'; group: Group; count: number }
  | { type: 'person'; person: Person }
);

/** Every group in brief, or one of them up to `limit` people. */
export function linesOf(followUps: FollowUps, only: Group | undefined, limit: number): Line[] {
  const groups = only ? [only] : GROUPS;
  if (groups.every((group) => followUps[group].length === 0)) return [];
  return groups.flatMap((group): Line[] => {
    const count = followUps[group].length;
    const shown = followUps[group].slice(0, only ? limit : PREVIEW_ROWS);
    const note = (type: 'heading' | 'nobody' | 'more') => ({
      key: `${group}/${type}`,
      type,
      group,
      count,
    });
    return [
      note('heading'),
      ...shown.map((entry) => ({
        key: `${group}/${'booking' in entry ? entry.booking.id : entry.client.id}`,
        type: 'person' as const,
        person: { group, ...entry } as Person,
      })),
      ...(count === 0 ? [note('nobody')] : []),
      ...(!only && count > shown.length ? [note('more')] : []),
    ];
  });
}
