// UNBUILT(backup)
export const createFakeAnalytics = (_core) => ({});
