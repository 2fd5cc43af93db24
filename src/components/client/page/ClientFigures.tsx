import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVisitDateFormat } from '@/hooks/client/useVisitDateFormat';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { totalSpendOf } from '@/rules/ledger/payments';
import { visitsOf } from '@/rules/visits';

import { Text } from '../../common/Text';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className="max-w-full grow items-center rounded-button bg-deep p-2"
    >
      <Text bold>{value}</Text>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function ClientFigures({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { number, money } = useFormats();
  const formatVisitDate = useVisitDateFormat();
  const visits = useSalon((salon) => visitsOf(salon, clientId));
  const spend = useSalon((salon) => totalSpendOf(salon, clientId));
  const lastVisit = visits.at(-1);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Figure label={t('clients.page.visits')} value={number(visits.length)} />
      <Figure label={t('clients.page.spend')} value={money(spend)} />
      {lastVisit && (
        <Figure label={t('clients.page.lastVisit')} value={formatVisitDate(lastVisit.start)} />
      )}
    </View>
  );
}
