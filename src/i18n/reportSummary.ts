import type { TFunction } from 'i18next';

import { EXPENSE_CATEGORIES, PAYMENT_METHODS } from '@/constants/money';
import { SERVICE_CATEGORIES } from '@/constants/services';
import { negated } from '@/rules/ledger/lines';
import type { Headline } from '@/rules/report/comparison';
import { reportFor } from '@/rules/report/report';
import { type Till, tillFor } from '@/rules/report/till';
import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';

export interface SummaryLine {
  label: string;
  amount: number;
}

export interface SummaryGroup {
  title: string;
  lines: SummaryLine[];
  /** Absent where the lines are not parts of one sum. */
  total?: SummaryLine;
}

const line = (label: string, amount: number): SummaryLine => ({ label, amount });

/** The steps from income to money received, which they add up to. */
export const bridgeLines = (till: Till, t: TFunction): SummaryLine[] => [
  line(t('reports.figures.income'), till.income),
  line(t('reports.figures.tips'), till.tips),
  line(t('reports.till.creditChange'), till.creditChange),
  line(t('reports.till.unfunded'), negated(till.unfundedCredit)),
  line(t('reports.till.debts'), negated(till.owedChange)),
];

/** A period's figures with their names, so that the screen, the CSV and the PDF say the same. */
export function summaryOf(
  salon: Tables<'payments' | 'expenses' | 'receipts' | 'balanceTxs'>,
  range: DayRange,
  { t, lastDay }: { t: TFunction; lastDay: string },
) {
  const figures = { ...reportFor(salon, range), ...tillFor(salon, range) };
  const named = (name: Headline | 'owed' | 'credit') =>
    line(t(`reports.figures.${name}`), figures[name]);

  return {
    result: {
      title: t('reports.export.summary'),
      lines: [named('income'), named('expenses'), named('profit')],
    },
    income: {
      title: t('reports.chart.byService'),
      lines: SERVICE_CATEGORIES.map((category) =>
        line(t(`common.categories.${category}`), figures.incomeByCategory[category]),
      ),
      total: line(t('common.total'), figures.income),
    },
    expenses: {
      title: t('reports.figures.expenses'),
      lines: EXPENSE_CATEGORIES.map((category) =>
        line(t(`expenses.categories.${category}`), figures.expensesByCategory[category]),
      ),
      total: line(t('common.total'), figures.expenses),
    },
    received: {
      title: t('reports.figures.received'),
      lines: PAYMENT_METHODS.map((method) =>
        line(t(`common.methods.${method}`), figures.byMethod[method]),
      ),
      total: line(t('common.total'), figures.received),
    },
    bridge: {
      title: t('reports.till.bridge'),
      lines: bridgeLines(figures, t),
      total: named('received'),
    },
    standing: {
      title: t('reports.till.standing', { date: lastDay }),
      lines: [named('owed'), named('credit')],
    },
  } satisfies Record<string, SummaryGroup>;
}
