import type { Cloud } from '@/services/cloud';

// UNBUILT(backup)
export const createCloud = (): Cloud => ({});
