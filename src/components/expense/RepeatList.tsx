import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { nextDueDay } from '@/rules/expense/schedule';
import { allRows } from '@/rules/salon/queries';
import type { ExpenseRepeat } from '@/types/expense';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { MoneyRow } from '../report/MoneyRow';
import { RepeatSheet } from './RepeatSheet';

export function RepeatList() {
  const { t } = useTranslation();
  const { shortDate } = useFormats();
  const repeats = useSalon((salon) => allRows(salon.expenseRepeats));
  const [opened, setOpened] = useState<ExpenseRepeat>();
  if (repeats.length === 0) return null;
  return (
    <Section title={t('expenses.repeat.section')}>
      <RowGroup>
        {repeats.map((repeat) => (
          <MoneyRow
            key={repeat.id}
            icon="repeat"
            tone="info"
            title={repeat.note || t(`expenses.categories.${repeat.category}`)}
            detail={[
              t(`expenses.repeat.every.${repeat.every}`),
              t('expenses.repeat.next', { date: shortDate(nextDueDay(repeat)) }),
            ].join(' · ')}
            amount={repeat.amount}
            onPress={() => setOpened(repeat)}
          />
        ))}
      </RowGroup>
      {opened && <RepeatSheet repeat={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}

/** On the form of an expense that a repeat entered. */
export function RepeatNotice({ repeat }: { repeat: ExpenseRepeat }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Banner tone="info" icon="repeat" message={t('expenses.repeat.onlyThis')}>
      <Button
        compact
        variant="tinted"
        tone="info"
        label={t('expenses.repeat.change')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RepeatSheet repeat={repeat} onClose={() => setIsOpen(false)} />}
    </Banner>
  );
}
