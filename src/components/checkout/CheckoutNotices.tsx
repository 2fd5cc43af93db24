import { useTranslation } from 'react-i18next';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { summaryOfDebt } from '@/rules/ledger/debts';
import type { Day } from '@/types/primitives';

import { Banner } from '../common/Banner';

/** Shows the client's earlier debt, and `paymentDay` if it is not today. */
export function CheckoutNotices({ clientId, paymentDay }: { clientId: string; paymentDay: Day }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const text = useScheduleText();
  const today = useToday();
  const debt = useSalon((salon) => summaryOfDebt(salon, { clientId }));
  return (
    <>
      {debt && (
        <Banner
          tone="warning"
          icon="cash-clock"
          title={t('ledger.debt.owes', { amount: money(debt.amount) })}
          message={t('checkout.earlierDebt')}
        />
      )}
      {paymentDay !== today && (
        <Banner
          tone="info"
          icon="calendar-arrow-left"
          message={t('checkout.incomeDay', { date: text.day(paymentDay) })}
        />
      )}
    </>
  );
}
