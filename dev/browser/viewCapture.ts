import type { ViewCapture } from '@/services/viewCapture';

// UNBUILT(portfolio)
export const createBrowserViewCapture = (): ViewCapture => ({});
