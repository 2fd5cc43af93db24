import type { Reminders } from '@/services/reminders';

// UNBUILT(followups)
export const createBrowserReminders = (): Reminders => ({});
