import type { Tone } from '@/theme/palette';

import type { IconName } from '../common/Icon';

export const GROUPS = ['overdue', 'birthdays', 'tomorrow'] as const;

export type Group = (typeof GROUPS)[number];

export const FILTERS = ['all', ...GROUPS, 'owed'] as const;

export type Filter = (typeof FILTERS)[number];

export const GROUP_STYLES: Record<Group, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'account-clock-outline', tone: 'warning' },
  birthdays: { icon: 'cake-variant-outline', tone: 'gold' },
  tomorrow: { icon: 'calendar-clock-outline', tone: 'info' },
};
