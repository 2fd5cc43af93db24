interface CheckoutQuery {
  gross: number;
  coupon?: { kind: 'percent' | 'fixed'; value: number };
  /** The most that she chooses to deduct from the client's balance. */
  balance: number;
}

export interface CheckoutPrice {
  discount: number;
  balanceUsed: number;
  paid: number;
}

/** Rounded half up. */
export const percentOf = (amount: number, percent: number): number =>
  Math.round((amount * percent) / 100);

function discountOf({ gross, coupon }: CheckoutQuery): number {
  if (!coupon) return 0;
  const worth = coupon.kind === 'percent' ? percentOf(gross, coupon.value) : coupon.value;
  return Math.min(worth, gross);
}

export function priceCheckout(query: CheckoutQuery): CheckoutPrice {
  const discount = discountOf(query);
  const due = query.gross - discount;
  const balanceUsed = Math.max(0, Math.min(query.balance, due));
  return { discount, balanceUsed, paid: due - balanceUsed };
}
