// UNBUILT(followups)
export type Reminders = object;
