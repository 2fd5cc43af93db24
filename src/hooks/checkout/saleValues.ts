import type { Currency } from '@/constants/currencies';
import { PAYMENT_METHODS } from '@/constants/money';
import type { SaleTerms } from '@/rules/ledger/bill';
import { otherLine } from '@/rules/ledger/lines';
import type { PaymentMethod } from '@/types/ledger';
import type { ServiceLine } from '@/types/preset';
import type { Day } from '@/types/primitives';
import { parseMoney } from '@/utils/money';
import { sumBy } from '@/utils/sum';

/** A checkout or a quick sale as she is typing it. */
export interface SaleValues {
  services: ServiceLine[];
  /** For the services; products are added on top. */
  price: string;
  products: { name: string; price: string }[];
  /** Empty for none. */
  couponId: string;
  usesBalance: boolean;
  /** Blank for as much as the price allows. */
  balance: string;
  method: PaymentMethod;
  receivedOn: Day;
  split: Record<PaymentMethod, { amount: string; date: Day }>;
  later: string;
  tip: string;
  /** Empty while it follows `method`. */
  tipMethod: PaymentMethod | '';
}

export const methodsBesides = (method: PaymentMethod) =>
  PAYMENT_METHODS.filter((other) => other !== method);

/** Text that is no amount counts as nothing here. The form's schema stops it from being saved. */
export function termsOf(values: SaleValues, currency: Currency, productName: string): SaleTerms {
  const amountIn = (typed: string) => (typed && parseMoney(typed, currency)) || 0;
  const products = values.products
    .filter(({ price }) => price.trim() !== '')
    .map(({ name, price }) => otherLine(amountIn(price), name.trim() || productName));
  const mostFromBalance = values.balance.trim() === '' ? Infinity : amountIn(values.balance);
  return {
    services: [...values.services, ...products],
    price: amountIn(values.price) + sumBy(products, ({ price }) => price),
    couponId: values.couponId || undefined,
    balance: values.usesBalance ? mostFromBalance : 0,
    method: values.method,
    receivedOn: values.receivedOn,
    split: methodsBesides(values.method).map((method) => {
      const { amount, date } = values.split[method];
      return { method, date, amount: amountIn(amount) };
    }),
    later: amountIn(values.later),
    tip: amountIn(values.tip),
    tipMethod: values.tipMethod || undefined,
  };
}
