import type { TFunction } from 'i18next';

import type { Tone } from '@/theme/palette';
import type { Payment } from '@/types/ledger';

import type { IconName } from '../common/Icon';

const LOOKS = {
  checkout: { icon: 'receipt-text-outline', tone: 'success' },
  quickSale: { icon: 'shopping-outline', tone: 'success' },
  fee: { icon: 'cash-lock', tone: 'gold' },
  refund: { icon: 'cash-refund', tone: 'danger' },
  writeOff: { icon: 'cash-remove', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function typeOf({ kind, bookingId, deferred, gross }: Payment): keyof typeof LOOKS {
  if (kind === 'sale') return bookingId ? 'checkout' : 'quickSale';
  return kind === 'refund' && deferred === gross ? 'writeOff' : kind;
}

export function paymentLook(payment: Payment, t: TFunction) {
  const type = typeOf(payment);
  const tone: Tone = payment.voidedAt ? 'neutral' : LOOKS[type].tone;
  return { icon: LOOKS[type].icon, tone, name: t(`ledger.types.${type}`) };
}
