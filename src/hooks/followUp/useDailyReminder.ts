// UNBUILT(followups)
export function useDailyReminder(): void {}
