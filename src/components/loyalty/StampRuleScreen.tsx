import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { useZodForm } from '@/hooks/useZodForm';
import { changeStampRule, isStampTarget, MAX_STAMP_TARGET } from '@/rules/loyalty/stamps';
import { normalizeDigits } from '@/utils/digits';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { MoneyField, TextField } from '../form/TextField';
import { goBack } from '../layout/goBack';
import { Screen } from '../layout/Screen';
import { StampCircles } from './StampCircles';

export function StampRuleScreen() {
  const { t } = useTranslation();
  const { editableMoney } = useFormats();
  const { record } = useLedger();
  const rule = useSetting('stampRule');
  const { control, formState, handleSubmit, watch } = useZodForm(
    (fields) =>
      z.object({
        target: fields.wholeNumber(1, MAX_STAMP_TARGET),
        couponValue: fields.positiveMoney(),
      }),
    { target: String(rule.target), couponValue: editableMoney(rule.couponValue) },
  );
  const markSaved = useDiscardGuard(formState.isDirty);
  const typed = Number(normalizeDigits(watch('target')));
  const target = isStampTarget(typed) ? typed : rule.target;

  const save = handleSubmit(async (entered) => {
    if (!(await record(changeStampRule, entered, t('common.saved')))) return;
    markSaved();
    goBack();
  });

  return (
    <Screen
      title={t('loyalty.stamps.title')}
      icon="stamper"
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card className="gap-3">
        <StampCircles stamps={target} target={target} />
        <Text size="label" color="muted">
          {t('loyalty.stamps.how')}
        </Text>
      </Card>
      <TextField
        control={control}
        name="target"
        label={t('loyalty.stamps.target')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <MoneyField
        control={control}
        name="couponValue"
        label={t('loyalty.stamps.value')}
        hint={t('loyalty.stamps.valueHint')}
      />
      {target < rule.target && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t('loyalty.stamps.lowered', { target })}
        />
      )}
    </Screen>
  );
}
