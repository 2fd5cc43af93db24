import { useTranslation } from 'react-i18next';

import type { LedgerRule } from '@/rules/ledger/refusal';

import { useDryRun } from '../useDryRun';
import { type Question, useFeedback } from '../useFeedback';
import { useLedger } from './useLedger';

/** Returns a function that confirms an undo rule, runs it, and resolves to whether it was applied. */
export function useConfirmedUndo() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { record, showRefusal } = useLedger();
  const dryRun = useDryRun();

  return async function confirmUndo<Input>(
    rule: LedgerRule<Input>,
    input: NoInfer<Input>,
    question: Pick<Question, 'title' | 'message'>,
  ): Promise<boolean> {
    const outcome = dryRun(rule, input);
    if (!outcome.ok) {
      showRefusal(outcome.refusal);
      return false;
    }
    const isConfirmed = await confirm({
      ...question,
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    return isConfirmed && record(rule, input, t('ledger.undone'));
  };
}
