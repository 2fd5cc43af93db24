import type { Reminders } from '@/services/reminders';

// UNBUILT(followups)
export const createReminders = (): Reminders => ({});
