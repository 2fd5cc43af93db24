// UNBUILT(backup)
export type BackupServices = object;
