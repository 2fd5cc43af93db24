import type { Photos } from '@/services/photos';

// UNBUILT(portfolio)
export const createBrowserPhotos = (): Photos => ({});
