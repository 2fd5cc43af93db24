import { useTranslation } from 'react-i18next';

import type { LedgerRule } from '@/rules/ledger/refusal';
import { dayOf } from '@/utils/days';

import { type Question, useFeedback } from '../useFeedback';
import { useServices } from '../useServices';
import { useAppStore } from '../useStore';
import { useLedger } from './useLedger';

/** Returns a function that confirms an undo rule, runs it, and resolves to whether it was applied. */
export function useConfirmedUndo() {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { newId } = useServices();
  const { record, showRefusal } = useLedger();
  const store = useAppStore();

  return async function confirmUndo<Input>(
    rule: LedgerRule<Input>,
    input: NoInfer<Input>,
    question: Pick<Question, 'title' | 'message'>,
  ): Promise<boolean> {
    // Rules are pure, so a dry run finds a refusal before the user is asked to confirm.
    const { salon, now } = store.getState();
    const dryRun = rule(salon, input, { now, today: dayOf(now), newId });
    if (!dryRun.ok) {
      showRefusal(dryRun.refusal);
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
