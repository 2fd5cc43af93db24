// UNBUILT(backup)
export const createFakeBackupServices = (_core) => ({});
