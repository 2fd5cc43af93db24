import { z } from 'zod';

import { bookingSchema, timeOffSchema } from './booking';
import { clientSchema } from './client';
import { expenseRepeatSchema, expenseSchema } from './expense';
import { balanceTxSchema, paymentSchema, receiptSchema } from './ledger';
import { couponSchema, stampCardSchema } from './loyalty';
import { messageTemplateSchema } from './message';
import { nailChartSchema } from './nailChart';
import { portfolioItemSchema } from './portfolio';
import { servicePresetSchema } from './preset';
import { type Settings, settingsSchema } from './settings';

/** Everything she has entered, as one flat document: the form that backups and migrations use. */
export const salonDocumentSchema = z.object({
  schemaVersion: z.int().positive(),
  settings: settingsSchema,
  presets: z.array(servicePresetSchema),
  clients: z.array(clientSchema),
  bookings: z.array(bookingSchema),
  timeOff: z.array(timeOffSchema),
  payments: z.array(paymentSchema),
  receipts: z.array(receiptSchema),
  balanceTxs: z.array(balanceTxSchema),
  coupons: z.array(couponSchema),
  stampCards: z.array(stampCardSchema),
  expenses: z.array(expenseSchema),
  expenseRepeats: z.array(expenseRepeatSchema),
  portfolio: z.array(portfolioItemSchema),
  nailCharts: z.array(nailChartSchema),
  templates: z.array(messageTemplateSchema),
});
export type SalonDocument = z.infer<typeof salonDocumentSchema>;

export type TableName = Exclude<keyof SalonDocument, 'schemaVersion' | 'settings'>;
export type Row<Name extends TableName> = SalonDocument[Name][number];

/** Rows in pages. A page is never empty and never mutated, so its reference tells if it changed. */
export type Table<Item> = Readonly<Record<string, readonly Item[]>>;

export type Tables<Name extends TableName = TableName> = {
  readonly [Each in Name]: Table<Row<Each>>;
};

/** The document as it is held in memory. */
export type Salon = Tables & { readonly settings: Settings };

/** The parts of the salon that a rule reads. */
export type SalonParts<Part extends keyof Salon> = Pick<Salon, Part>;
