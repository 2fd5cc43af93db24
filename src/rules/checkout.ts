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

function discountOf({ gross, coupon }: CheckoutQuery): number {
  if (!coupon) return 0;
  const worth = coupon.kind === 'percent' ? Math.round((gross * coupon.value) / 100) : coupon.value;
  return Math.min(worth, gross);
}

export function priceCheckout(query: CheckoutQuery): CheckoutPrice {
  const discount = discountOf(query);
  const due = query.gross - discount;
  const balanceUsed = Math.max(0, Math.min(query.balance, due));
  return { discount, balanceUsed, paid: due - balanceUsed };
}
