import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAYMENT_METHODS } from '@/constants/money';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { bridgeLines } from '@/i18n/reportSummary';
import { lastDaySoFar, type Period } from '@/rules/report/periods';
import { type Till, tillFor } from '@/rules/report/till';

import { AmountRow } from '../common/AmountRow';
import { Disclosure } from '../common/Disclosure';
import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { METHOD_ICONS } from '../ledger/MethodTiles';
import { MoneyRow } from './MoneyRow';
import { openFigure } from './openFigure';

const STANDING = [
  { figure: 'owed', icon: 'account-clock-outline', tone: 'warning' },
  { figure: 'credit', icon: 'wallet-outline', tone: 'info' },
] as const;

interface TillProps {
  period: Period;
  till: Till;
}

function MoneyReceived({ period, till }: TillProps) {
  const { t } = useTranslation();
  const received = t('reports.figures.received');
  return (
    <Section title={received} caption={t('reports.till.caption')}>
      <RowGroup>
        {PAYMENT_METHODS.map((method) => (
          <MoneyRow
            key={method}
            icon={METHOD_ICONS[method]}
            tone="earnings"
            title={t(`common.methods.${method}`)}
            amount={till.byMethod[method]}
            onPress={() => openFigure(period, { figure: 'received', method })}
          />
        ))}
        <MoneyRow
          icon="hand-heart-outline"
          title={t('reports.till.ofWhichTips')}
          amount={till.tips}
          onPress={() => openFigure(period, { figure: 'tips' })}
        />
        <View className="px-3.5">
          <Disclosure title={t('reports.till.bridge')}>
            {bridgeLines(till, t).map((line) => (
              <AmountRow key={line.label} {...line} />
            ))}
            <View className="pb-3.5">
              <AmountRow tone="earnings" label={received} amount={till.received} />
            </View>
          </Disclosure>
        </View>
      </RowGroup>
    </Section>
  );
}

function ClosingBalances({ period, till }: TillProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const today = useToday();
  return (
    <Section title={t('reports.till.standing', { date: date(lastDaySoFar(period, today)) })}>
      <RowGroup>
        {STANDING.map(({ figure, ...look }) => (
          <MoneyRow
            key={figure}
            title={t(`reports.figures.${figure}`)}
            amount={till[figure]}
            onPress={() => openFigure(period, { figure })}
            {...look}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function TillSection({ period }: { period: Period }) {
  const salon = useSalonParts('payments', 'receipts', 'balanceTxs');
  const till = useMemo(() => tillFor(salon, period), [salon, period]);
  const hasActivity = [till.income, ...Object.values(till.byMethod)].some((amount) => amount !== 0);
  const hasBalances = till.owed !== 0 || till.credit !== 0;
  return (
    <>
      {hasActivity && <MoneyReceived period={period} till={till} />}
      {(hasActivity || hasBalances) && <ClosingBalances period={period} till={till} />}
    </>
  );
}
