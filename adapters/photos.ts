import type { Photos } from '@/services/photos';

// UNBUILT(portfolio)
export const createPhotos = (): Photos => ({});
