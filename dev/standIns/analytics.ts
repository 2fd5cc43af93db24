import type { Analytics } from '@/services/analytics';

// UNBUILT(backup)
export const createDevAnalytics = (): Analytics => ({});
