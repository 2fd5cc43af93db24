import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EXPENSE_CATEGORIES } from '@/constants/money';
import { usePeriod } from '@/hooks/report/usePeriod';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { dayStandingFor } from '@/rules/report/periods';
import { expensesByCategory } from '@/rules/report/report';
import { grandTotal } from '@/rules/report/totals';
import { rowsBetween } from '@/rules/salon/queries';
import type { Expense, ExpenseCategory } from '@/types/expense';
import type { Day } from '@/types/primitives';
import { newestFirst } from '@/utils/dated';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { JoinedList } from '../common/JoinedList';
import { ListRow, RowGroup } from '../common/Rows';
import { Screen } from '../layout/Screen';
import { PeriodStepper } from '../report/PeriodStepper';
import { ShareRow } from '../report/ShareRow';
import { TotalStrip } from '../report/TotalStrip';
import { ExpenseRow } from './ExpenseRow';
import { RepeatList } from './RepeatList';

function MonthTotals({
  count,
  totals,
}: {
  count: number;
  totals: Record<ExpenseCategory, number>;
}) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const total = grandTotal(totals);
  return (
    <Card className="gap-1">
      <TotalStrip value={money(total)} entryCount={count} tone="warning" />
      {EXPENSE_CATEGORIES.filter((category) => totals[category] > 0).map((category) => (
        <ShareRow
          key={category}
          tone="warning"
          label={t(`expenses.categories.${category}`)}
          value={money(totals[category])}
          fraction={totals[category] / total}
        />
      ))}
    </Card>
  );
}

const renderRow = (expense: Expense) => <ExpenseRow showsDate expense={expense} />;

export function ExpensesScreen({ day }: { day?: Day }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = usePeriod(day);
  const salon = useSalonParts('expenses');
  const expenses = useMemo(
    () => newestFirst(rowsBetween(salon, 'expenses', month)),
    [salon, month],
  );
  const add = () => router.push(`/expense/new?day=${dayStandingFor(month, today)}`);
  return (
    <Screen
      title={t('expenses.title')}
      icon="receipt-text-outline"
      tone="warning"
      scrolls={false}
      footer={<Button icon="plus" label={t('expenses.add')} onPress={add} />}
    >
      <JoinedList
        items={expenses}
        renderRow={renderRow}
        header={
          <>
            <PeriodStepper tone="neutral" period={month} onChange={setMonth} />
            {expenses.length > 0 && (
              <MonthTotals count={expenses.length} totals={expensesByCategory(salon, month)} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="receipt-text-outline"
            title={t('expenses.empty.title')}
            message={t('expenses.empty.message')}
          />
        }
        footer={
          <>
            <RepeatList />
            <RowGroup>
              <ListRow
                icon="toolbox-outline"
                title={t('supplies.title')}
                detail={t('supplies.subtitle')}
                onPress={() => router.push('/supplies')}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
