// UNBUILT(followups)
export const createFakeReminders = (_core) => ({});
