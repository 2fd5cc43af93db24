import type { ComponentType, ReactNode } from 'react';

export interface DateTimeEntryProps {
  mode: 'date' | 'time';
  /** `2027-03-28` or `09:00`. */
  value: string;
  onChange: (value: string) => void;
  /** The control's name for a screen reader, and the value as she reads it. */
  label: string;
  valueText: string;
  doneLabel: string;
  cancelLabel: string;
  locale: string;
  appearance: { scheme: 'light' | 'dark'; surface: string; accent: string; scrim: string };
  /** What she sees and taps. */
  children: ReactNode;
}

/** Makes its children open the platform's date or time picker. */
export type DateTimeEntry = ComponentType<DateTimeEntryProps>;
