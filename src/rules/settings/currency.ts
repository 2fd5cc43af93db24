import { z } from 'zod';

import type { Currency } from '@/constants/currencies';
import { MAX_AMOUNT } from '@/constants/limits';
import { amountSchema, signedAmountSchema } from '@/types/primitives';
import { type Row, salonDocumentSchema, type TableName } from '@/types/salon';
import { minorPerMajor } from '@/utils/money';

import { shareIncome } from '../ledger/lines';
import { incomeOf } from '../ledger/payments';
import { updateRow, updateSettings } from '../salon/changes';
import { TABLE_NAMES } from '../salon/layout';
import { allRows } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';

interface CurrencyRefusal {
  code: 'losesDecimals' | 'tooLarge';
  /** In the currency that she has now. */
  amount: number;
}

type Rescale = (amount: number) => number;

/** Finds the amounts by their schema, so that a money field added later cannot be missed. */
function mapAmounts<Value>(schema: z.core.$ZodType, value: Value, rescale: Rescale): Value {
  if (value === undefined) return value;
  if (schema === amountSchema || schema === signedAmountSchema)
    return rescale(value as number) as Value;
  if (schema instanceof z.ZodOptional) return mapAmounts(schema.unwrap(), value, rescale);
  if (schema instanceof z.ZodArray) {
    return (value as unknown[]).map((item) => mapAmounts(schema.element, item, rescale)) as Value;
  }
  if (!(schema instanceof z.ZodObject)) return value;
  const mapped: Record<string, unknown> = { ...(value as object) };
  for (const key in mapped) mapped[key] = mapAmounts(schema.shape[key], mapped[key], rescale);
  return mapped as Value;
}

function rescaleRow(name: TableName, row: Row<TableName>, rescale: Rescale): Row<TableName> {
  const schema = salonDocumentSchema.shape[name].element;
  if ('kind' in row && row.kind === 'percent') return row;
  if (!('lines' in row)) return mapAmounts(schema, row, rescale);

  // She never typed the lines' shares, so they are shared out afresh and never block the change.
  const weights = row.lines.map(({ income }) => Math.abs(income));
  const unshared = { ...row, lines: row.lines.map((line) => ({ ...line, income: 0 })) };
  const payment = mapAmounts(schema, unshared, rescale);
  return { ...payment, lines: shareIncome(incomeOf(payment), payment.lines, weights).lines };
}

export const relabelled = (amount: number, from: Currency, to: Currency): number =>
  (amount * minorPerMajor(to)) / minorPerMajor(from);

/** Relabels and never converts: 65.00 stays 65. */
export const changeCurrency: Rule<Currency, undefined, CurrencyRefusal> = (salon, currency) => {
  const { settings } = salon;
  if (minorPerMajor(currency) === minorPerMajor(settings.currency)) {
    return accept('currencyChanged', [updateSettings({ currency })]);
  }

  let refusal: CurrencyRefusal | undefined;
  function rescale(amount: number) {
    const result = relabelled(amount, settings.currency, currency);
    if (!Number.isInteger(result)) refusal ??= { code: 'losesDecimals', amount };
    if (Math.abs(result) > MAX_AMOUNT) refusal ??= { code: 'tooLarge', amount };
    return Math.round(result);
  }

  const changes = [
    updateSettings({
      ...mapAmounts(salonDocumentSchema.shape.settings, settings, rescale),
      currency,
    }),
    ...TABLE_NAMES.flatMap((name) =>
      allRows<Row<TableName>>(salon[name]).map((row) =>
        updateRow(name, row, rescaleRow(name, row, rescale)),
      ),
    ),
  ];
  return refusal ? refuse(refusal) : accept('currencyChanged', changes);
};
