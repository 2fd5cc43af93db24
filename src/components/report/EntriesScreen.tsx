import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRangeName } from '@/hooks/report/useRangeName';
import { useClientName } from '@/hooks/useClientName';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalonParts } from '@/hooks/useSalon';
import {
  entriesBehind,
  type Entry,
  type FigureQuery,
  figureQuerySchema,
} from '@/rules/report/entries';
import { lastDaySoFar } from '@/rules/report/periods';
import { sumBy } from '@/utils/sum';

import { EmptyState } from '../common/EmptyState';
import { JoinedList } from '../common/JoinedList';
import { Text } from '../common/Text';
import { MissingScreen } from '../layout/MissingScreen';
import { Screen } from '../layout/Screen';
import { CountingMoney } from './CountingMoney';
import { EntryRow } from './EntryRow';
import { TotalStrip } from './TotalStrip';

function useHeading(query: FigureQuery) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const today = useToday();
  const rangeName = useRangeName()(query);
  const { figure, category, method, clientId, presetId } = query;
  const clientName = useClientName(clientId);
  const names = [
    t(`reports.figures.${figure}`),
    category && t(`common.categories.${category}`),
    method && t(`common.methods.${method}`),
    clientId && clientName,
    useRow('presets', presetId)?.name,
  ];
  const isBalance = figure === 'owed' || figure === 'credit';
  return {
    title: names.filter(Boolean).join(' · '),
    subtitle: isBalance ? date(lastDaySoFar(query, today)) : rangeName,
  };
}

const renderRow = (entry: Entry) => <EntryRow entry={entry} />;

function Entries({ query }: { query: FigureQuery }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { bottom } = useSafeAreaInsets();
  const salon = useSalonParts(
    'payments',
    'expenses',
    'receipts',
    'bookings',
    'clients',
    'balanceTxs',
  );
  const entries = useMemo(() => entriesBehind(salon, query), [salon, query]);
  const total = sumBy(entries, ({ amount }) => amount);
  const header = (
    <TotalStrip count={entries.length}>
      {entries[0]?.kind === 'booking' ? (
        <Text bold size="money" color="earnings">
          {number(total)}
        </Text>
      ) : (
        <CountingMoney amount={total} size="money" color={total < 0 ? 'danger' : 'earnings'} />
      )}
    </TotalStrip>
  );
  return (
    <Screen scrolls={false} {...useHeading(query)}>
      <JoinedList
        items={entries}
        renderRow={renderRow}
        bottomInset={bottom}
        header={entries.length > 0 ? header : undefined}
        empty={
          <EmptyState
            icon="text-box-search-outline"
            title={t('reports.entries.empty')}
            message={t('reports.entries.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

/** The payments, expenses, visits or balances behind one figure of a report. */
export function EntriesScreen({ params }: { params: object }) {
  const { data: query } = useMemo(() => figureQuerySchema.safeParse(params), [params]);
  return query ? <Entries query={query} /> : <MissingScreen />;
}
