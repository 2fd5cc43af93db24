import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRangeName } from '@/hooks/report/useRangeName';
import { useClientName } from '@/hooks/useClientName';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalonParts } from '@/hooks/useSalon';
import { type DayHeading, insertDayHeadings } from '@/rules/report/dayHeadings';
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
import { MissingScreen } from '../layout/MissingScreen';
import { Screen } from '../layout/Screen';
import { EntryRow } from './EntryRow';
import { getFigureTone } from './figureTone';
import { TotalStrip } from './TotalStrip';

const isBalance = ({ figure }: FigureQuery) => figure === 'owed' || figure === 'credit';
const isCount = ({ figure }: FigureQuery) => figure === 'visits' || figure === 'noShows';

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
  return {
    title: names.filter(Boolean).join(' · '),
    subtitle: isBalance(query) ? date(lastDaySoFar(query, today)) : rangeName,
  };
}

const renderRow = (entry: Entry | DayHeading) => <EntryRow entry={entry} />;

function Entries({ query }: { query: FigureQuery }) {
  const { t } = useTranslation();
  const { money, number } = useFormats();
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
  const rows = useMemo(
    () => (isBalance(query) ? entries : insertDayHeadings(entries)),
    [entries, query],
  );
  const total = sumBy(entries, ({ amount }) => amount);
  const tone = getFigureTone(query.figure, total);
  const header = isCount(query) ? (
    <TotalStrip value={number(total)} tone={tone} />
  ) : (
    <TotalStrip value={money(total)} entryCount={entries.length} tone={tone} />
  );
  return (
    <Screen scrolls={false} {...useHeading(query)}>
      <JoinedList
        items={rows}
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
