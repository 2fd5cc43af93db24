import type { Cloud } from '@/services/cloud';
import type { Files } from '@/services/files';

// UNBUILT(backup)
export const createDevCloud = (_files: Files): Cloud => ({});
