import type { TFunction } from 'i18next';

import type { DayForecast } from '@/rules/followUp/forecast';

const NAMES_SHOWN = 3;

/** "Ana, Bia, Carla +2" */
export function someNames(people: readonly { name: string }[]): string {
  const names = people.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const others = people.length - names.length;
  return names.join(', ') + (others > 0 ? ` +${others}` : '');
}

export const reminderText = (t: TFunction, { overdue, birthdays }: Omit<DayForecast, 'day'>) => ({
  title: t('followUps.notification.title'),
  body: [
    overdue > 0 && t('followUps.notification.overdue', { count: overdue }),
    birthdays.length > 0 &&
      t('followUps.notification.birthdays', {
        count: birthdays.length,
        names: someNames(birthdays),
      }),
  ]
    .filter(Boolean)
    .join(' · '),
});
