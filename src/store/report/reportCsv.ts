import type { TFunction } from 'i18next';

import { SERVICE_CATEGORIES } from '@/constants/services';
import { type SummaryGroup, summaryOf } from '@/i18n/reportSummary';
import { incomeOf } from '@/rules/ledger/payments';
import { lastDaySoFar } from '@/rules/report/periods';
import { countedPayments, shareOf } from '@/rules/report/report';
import { findRow, rowsBetween } from '@/rules/salon/queries';
import type { Day, DayRange } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { type CsvCell, toCsv } from '@/utils/csv';
import { oldestFirst } from '@/utils/dated';

type Column<Item> = [heading: string, cellOf: (row: Item) => CsvCell];

const amount = <Item>(heading: string, minorOf: (row: Item) => number): Column<Item> => [
  heading,
  (row) => ({ minor: minorOf(row) }),
];

/** The order of sections and columns is a promise to her spreadsheets: see docs/csv.md. */
export function reportCsv(
  salon: Salon,
  range: DayRange,
  { t, decimalMark, today }: { t: TFunction; decimalMark: string; today: Day },
): string {
  const { currency } = salon.settings;
  const section = <Item>(title: string, rows: Item[], columns: Column<NoInfer<Item>>[]) => [
    [title],
    [...columns.map(([heading]) => heading), t('reports.columns.currency')],
    ...rows.map((row) => [...columns.map(([, cellOf]) => cellOf(row)), currency]),
    [],
  ];
  const date: Column<{ date: Day }> = [t('common.date'), (row) => row.date];
  const client: Column<{ clientId?: string }> = [
    t('reports.columns.client'),
    ({ clientId }) =>
      findRow(salon, 'clients', clientId)?.name ??
      t(clientId ? 'common.deletedClient' : 'common.walkIn'),
  ];

  const payments = section(
    t('reports.export.payments'),
    oldestFirst(countedPayments(salon, range)),
    [
      date,
      [t('reports.columns.kind'), ({ kind }) => t(`reports.paymentKinds.${kind}`)],
      client,
      [
        t('reports.columns.services'),
        ({ lines }) => lines.flatMap(({ name }) => name || []).join(' + '),
      ],
      amount(t('reports.columns.gross'), ({ gross }) => gross),
      amount(t('reports.columns.discount'), ({ discount }) => discount),
      amount(t('reports.figures.income'), incomeOf),
      amount(t('reports.columns.balanceUsed'), ({ balanceUsed }) => balanceUsed),
      amount(t('reports.columns.paid'), ({ paid }) => paid),
      amount(t('reports.columns.deferred'), ({ deferred = 0 }) => deferred),
      [
        t('reports.columns.method'),
        ({ paid, deferred = 0, method }) =>
          paid === deferred ? '' : t(`common.methods.${method}`),
      ],
      ...SERVICE_CATEGORIES.map((category) =>
        amount(
          t(`common.categories.${category}`),
          shareOf((line) => line.category === category),
        ),
      ),
    ],
  );

  const expenses = section(
    t('reports.figures.expenses'),
    oldestFirst(rowsBetween(salon, 'expenses', range)),
    [
      date,
      [t('expenses.category'), ({ category }) => t(`expenses.categories.${category}`)],
      [t('common.note'), ({ note }) => note],
      amount(t('common.amount'), (expense) => expense.amount),
    ],
  );

  const receipts = section(
    t('reports.figures.received'),
    oldestFirst(rowsBetween(salon, 'receipts', range)),
    [
      date,
      [t('reports.columns.kind'), ({ kind }) => t(`reports.receiptKinds.${kind}`)],
      client,
      [t('reports.columns.method'), ({ method }) => t(`common.methods.${method}`)],
      amount(t('common.amount'), (receipt) => receipt.amount),
    ],
  );

  const lastDay = lastDaySoFar(range, today);
  const groups: SummaryGroup[] = Object.values(summaryOf(salon, range, { t, lastDay }));
  const summary = section(
    t('reports.export.summary'),
    groups.flatMap(({ title, lines, total }) =>
      lines.concat(total ?? []).map((line) => ({ title, ...line })),
    ),
    [
      [t('reports.range.from'), () => range.from],
      [t('reports.range.to'), () => range.to],
      [t('reports.columns.group'), ({ title }) => title],
      [t('reports.columns.item'), ({ label }) => label],
      amount(t('common.amount'), (line) => line.amount),
    ],
  );

  const rows = [payments, expenses, receipts, summary].flat();
  return toCsv(rows.slice(0, -1), { currency, decimalMark });
}
