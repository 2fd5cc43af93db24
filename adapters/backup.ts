import type { BackupServices } from '@/services/backup';

// UNBUILT(backup)
export const createBackupServices = (): BackupServices => ({});
