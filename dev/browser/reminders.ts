import type { Reminder, Reminders } from '@/services/reminders';
import { wallClockOf } from '@/utils/days';

import { launchOptions } from './launchOptions';
import { showOnPhonePanel } from './phonePanel';

const GRANTED_KEY = 'topcoat-notifications-granted';
const CHECK_EVERY_MS = 5000;

/** `?notifications=denied` refuses the permission; `?notifications=tapped` launches as a tap does. */
export function createBrowserReminders(): Reminders {
  const option = launchOptions.get('notifications');
  let isTapWaiting = option === 'tapped';
  let pending: Reminder[] = [];

  setInterval(() => {
    const [next] = pending;
    if (!next || next.at > wallClockOf(new Date())) return;
    pending.shift();
    showOnPhonePanel(`Notification: ${next.title}`, next.body);
  }, CHECK_EVERY_MS);

  return {
    async permission() {
      if (option === 'denied') return 'denied';
      return localStorage.getItem(GRANTED_KEY) ? 'granted' : 'undecided';
    },
    askPermission: async () => localStorage.setItem(GRANTED_KEY, 'yes'),
    async schedule(reminders) {
      pending = [...reminders];
      showOnPhonePanel(
        `Notifications scheduled: ${reminders.length}`,
        reminders.map(({ at, body }) => `${at.replace('T', ' ')} ${body}`).join('\n'),
      );
    },
    onTapped(listener) {
      if (isTapWaiting) listener();
      isTapWaiting = false;
      return () => undefined;
    },
  };
}
