import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { futureBookingsOf } from '@/rules/visits';

import { AppointmentCard } from '../../booking/AppointmentCard';
import { Disclosure } from '../../common/Disclosure';
import { RowGroup } from '../../common/Rows';
import { Section } from '../../common/Section';
import { HistoryRow } from './HistoryRow';

export function NextBookings({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const [next, ...later] = useSalon((salon) => futureBookingsOf(salon, clientId, today));
  const title = t('clients.page.nextBooking');
  if (!next) return <Section title={title} caption={t('clients.page.nothingBooked')} />;
  return (
    <Section title={title}>
      <AppointmentCard showDate hidesClient booking={next} />
      {later.length > 0 && (
        <Disclosure title={t('clients.page.laterBookings', { count: later.length })}>
          <RowGroup>
            {later.map((booking) => (
              <HistoryRow key={booking.id} booking={booking} />
            ))}
          </RowGroup>
        </Disclosure>
      )}
    </Section>
  );
}
