import type { LocalTime } from '@/types/primitives';

export interface Reminder {
  at: LocalTime;
  title: string;
  body: string;
}

/** `undecided` is also the answer of a phone that cannot tell a refusal from never having asked. */
export type ReminderPermission = 'granted' | 'denied' | 'undecided';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  /** Shows the system's question, if the system is still willing to. */
  askPermission(): Promise<void>;
  /** Replaces all that are pending. `channelName` is how Android lists them in its settings. */
  schedule(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Also hears the tap that launched the app. Returns a function that stops listening. */
  onTapped(listener: () => void): () => void;
}
