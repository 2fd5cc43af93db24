import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { isTimed } from '@/rules/booking/diary';
import type { Booking } from '@/types/booking';
import { dayOf } from '@/utils/days';

import { ListRow } from '../../common/Rows';

export const HistoryRow = memo(function HistoryRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { date, money } = useFormats();
  const title = date(dayOf(booking.start));
  if (!isTimed(booking)) return <ListRow title={title} detail={t('clients.page.importedVisit')} />;
  return (
    <ListRow
      title={title}
      detail={booking.services.map(({ name }) => name).join(' · ')}
      value={money(booking.price)}
      onPress={() => router.push(`/booking/${booking.id}`)}
    />
  );
});
