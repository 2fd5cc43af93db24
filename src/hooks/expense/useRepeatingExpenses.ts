import { useEffect } from 'react';

import { enterDueExpenses } from '@/rules/expense/repeats';

import { useToday } from '../useClock';
import { usePerform } from '../usePerform';
import { useSalon } from '../useSalon';

/** Enters what has fallen due: at launch, as the day turns, and after a restore or an undo. */
export function useRepeatingExpenses(): void {
  const perform = usePerform();
  const today = useToday();
  const repeats = useSalon((salon) => salon.expenseRepeats);
  useEffect(() => {
    void perform(enterDueExpenses, undefined);
  }, [perform, today, repeats]);
}
