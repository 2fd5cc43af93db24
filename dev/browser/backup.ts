import type { BackupServices } from '@/services/backup';

// UNBUILT(backup)
export const createBrowserBackupServices = (): BackupServices => ({});
