import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PAYMENT_METHODS } from '@/constants/money';
import { freeCreditOf } from '@/rules/ledger/balance';
import { billFor, type Payer } from '@/rules/ledger/bill';
import { incomeOf, lastMethodOf } from '@/rules/ledger/payments';
import type { Booking } from '@/types/booking';
import { type Payment, paymentMethodSchema } from '@/types/ledger';
import type { ServiceLine } from '@/types/preset';

import { usePastDaySchema } from '../ledger/usePastDaySchema';
import { useFormats } from '../useFormats';
import { useSalonParts, useSetting } from '../useSalon';
import { useAppStore } from '../useStore';
import { useZodForm } from '../useZodForm';
import { methodsBesides, type SaleValues, termsOf } from './saleValues';
import { useLinkedDates } from './useLinkedDates';

const SPLIT_DATE_FIELDS = PAYMENT_METHODS.map((method) => `split.${method}.date` as const);

interface SaleFormOptions {
  payer: Payer;
  /** Absent for a quick sale. */
  booking?: Booking;
  isSaved: boolean;
}

/**
 * Stops updating once `isSaved` is true. The form stays visible during its exit animation, and
 * would otherwise show a total recalculated without the balance that the sale has just spent.
 */
function useSalonBeforeSale(isSaved: boolean) {
  const currentSalon = useSalonParts('clients', 'bookings', 'coupons');
  const [salon, setSalon] = useState(currentSalon);
  if (!isSaved && salon !== currentSalon) setSalon(currentSalon);
  return salon;
}

/** The form behind both the checkout sheet and a quick sale. */
export function useSaleForm({ payer, booking, isSaved }: SaleFormOptions) {
  const { t } = useTranslation();
  const { money, editableMoney } = useFormats();
  const currency = useSetting('currency');
  const pastDay = usePastDaySchema();
  const store = useAppStore();
  const salon = useSalonBeforeSale(isSaved);
  const parseTerms = (values: SaleValues) => termsOf(values, currency, t('checkout.product'));

  function validateAmounts(values: SaleValues, context: z.RefinementCtx) {
    const terms = parseTerms(values);
    const addError = (message: string, ...path: string[]) =>
      context.addIssue({ code: 'custom', message, path });

    const credit = freeCreditOf(salon, payer.clientId);
    if (values.balance.trim() !== '' && (terms.balance ?? 0) > credit)
      addError(t('ledger.refusals.tooMuch', { amount: money(credit) }), 'balance');

    const { isOverpaid, paid, later } = billFor(salon, payer, terms);
    if (!isOverpaid) return;
    const message = t('checkout.overpaid', { amount: money(paid) });
    if (later > 0) addError(message, 'later');
    for (const method of methodsBesides(values.method))
      if (values.split[method].amount !== '') addError(message, 'split', method, 'amount');
  }

  const emptyPart = { amount: '', date: payer.date };
  const form = useZodForm<SaleValues, SaleValues>(
    (fields) => {
      // The text itself is kept, so that what is saved is worked out just as what was shown.
      const typed = (schema: z.ZodType) =>
        z.string().superRefine((text, context) => {
          const [issue] = schema.safeParse(text).error?.issues ?? [];
          if (issue) context.addIssue(issue.message);
        });
      const amount = typed(fields.optionalMoney());
      const product = z
        .object({ name: fields.text('name'), price: amount })
        .refine(({ name, price }) => name === '' || price.trim() !== '', {
          path: ['price'],
          message: t('common.errors.required'),
        });
      // The date field is hidden while `amount` is blank, so it must not block submission.
      const splitPart = z
        .object({ amount, date: z.string() })
        .refine((part) => part.amount === '' || pastDay().safeParse(part.date).success, {
          path: ['date'],
          message: t('ledger.refusals.badDay'),
        });
      return z
        .object({
          services: z.custom<ServiceLine[]>(),
          price: typed(fields.money()),
          products: z.array(product),
          couponId: z.string(),
          usesBalance: z.boolean(),
          balance: amount,
          method: paymentMethodSchema,
          receivedOn: pastDay(),
          split: z.record(paymentMethodSchema, splitPart),
          later: amount,
          tip: amount,
          tipMethod: paymentMethodSchema.or(z.literal('')),
        })
        .superRefine(validateAmounts);
    },
    {
      services: booking?.services ?? [],
      price: editableMoney(booking?.price ?? 0),
      products: booking ? [] : [{ name: '', price: '' }],
      couponId: '',
      usesBalance: true,
      balance: '',
      method: lastMethodOf(store.getState().salon, payer.clientId),
      receivedOn: payer.date,
      split: { cash: emptyPart, card: emptyPart, transfer: emptyPart },
      later: '',
      tip: '',
      tipMethod: '',
    },
  );

  // `payer.date` changes at midnight. A quick sale has no booking and is dated by `receivedOn`.
  const receivedOn = useWatch({ control: form.control, name: 'receivedOn' });
  useLinkedDates(form, ['receivedOn'], payer.date);
  useLinkedDates(form, SPLIT_DATE_FIELDS, booking ? payer.date : receivedOn);

  const getSuccessMessage = (payment: Payment) =>
    t(payment.stamp?.rewardCouponId ? 'checkout.doneWithReward' : 'checkout.done', {
      amount: money(incomeOf(payment)),
    });

  return { form, salon, payer, parseTerms, getSuccessMessage };
}

export type SaleForm = ReturnType<typeof useSaleForm>;

/** The sums as they stand at each keystroke. */
export function useBill({ form, salon, payer, parseTerms }: SaleForm) {
  const terms = parseTerms(useWatch({ control: form.control }) as SaleValues);
  return { ...billFor(salon, payer, terms), lines: terms.services };
}
