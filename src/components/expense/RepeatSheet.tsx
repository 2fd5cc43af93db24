import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useZodForm } from '@/hooks/useZodForm';
import { costOf } from '@/rules/expense/cost';
import { changeRepeat, resumeRepeat, stopRepeat } from '@/rules/expense/repeats';
import { nextDueDay } from '@/rules/expense/schedule';
import type { ExpenseRepeat } from '@/types/expense';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { CostFields, costFormSchema } from './CostFields';

export function RepeatSheet({ repeat, onClose }: { repeat: ExpenseRepeat; onClose: () => void }) {
  const { t } = useTranslation();
  const { date, editableMoney } = useFormats();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const { control, formState, handleSubmit } = useZodForm(costFormSchema, {
    ...costOf(repeat),
    amount: editableMoney(repeat.amount),
  });

  const save = handleSubmit(async (cost) => {
    const { ok } = await perform(changeRepeat, { ...cost, id: repeat.id });
    if (!ok) return showError(t('common.errors.missing'));
    onClose();
    showSuccess(t('common.saved'));
  });

  async function stop() {
    onClose();
    const stopped = await perform(stopRepeat, repeat.id);
    if (!stopped.ok) return;
    showSuccess(t('expenses.repeat.stopped'), {
      label: t('common.undo'),
      onPress: () => perform(resumeRepeat, stopped.value),
    });
  }

  return (
    <Sheet title={t('expenses.repeat.title')} isDirty={formState.isDirty} onClose={onClose}>
      <Text size="label" color="muted">
        {t('expenses.repeat.appliesFrom', { date: date(nextDueDay(repeat)) })}
      </Text>
      <CostFields control={control} />
      <Button label={t('common.save')} onPress={save} />
      <Button
        variant="tinted"
        tone="danger"
        icon="repeat-off"
        label={t('expenses.repeat.stop')}
        onPress={stop}
      />
    </Sheet>
  );
}
