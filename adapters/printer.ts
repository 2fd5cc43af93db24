import type { Printer } from '@/services/printer';

// UNBUILT(reports)
export const createPrinter = (): Printer => ({});
