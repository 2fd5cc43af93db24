import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEntryId, useLedger } from '@/hooks/ledger/useLedger';
import { useToday } from '@/hooks/useClock';
import { useZodForm } from '@/hooks/useZodForm';
import { createCoupon, MAX_PERCENT } from '@/rules/loyalty/coupons';
import type { Client } from '@/types/client';
import { addMonths } from '@/utils/days';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { Button } from '../common/Button';
import { Chip, ChipWrap } from '../common/Chip';
import { RowGroup } from '../common/Rows';
import { Segments } from '../common/Segments';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from '../form/DateTimeField';
import { Labelled } from '../form/Labelled';
import { SwitchField } from '../form/SwitchField';
import { MoneyField, TextField } from '../form/TextField';

function useCouponForm() {
  const { t } = useTranslation();
  const today = useToday();
  return useZodForm(
    (fields) => {
      const terms = z.object({
        code: fields.text('tag'),
        expires: z.boolean(),
        lastDay: z.string(),
      });
      return z
        .discriminatedUnion('kind', [
          terms.extend({ kind: z.literal('percent'), value: fields.wholeNumber(1, MAX_PERCENT) }),
          terms.extend({ kind: z.literal('fixed'), value: fields.positiveMoney() }),
        ])
        .refine(({ expires, lastDay }) => !expires || lastDay >= today, {
          path: ['lastDay'],
          message: t('ledger.refusals.badExpiry'),
        });
    },
    { kind: 'percent', value: '', code: '', expires: false, lastDay: addMonths(today, 1) },
  );
}

interface CouponSheetProps {
  /** Without one, she chooses whom it is for. */
  client?: Client;
  onCreated?: () => void;
  onClose: () => void;
}

export function CouponSheet({ client, onCreated, onClose }: CouponSheetProps) {
  const { t } = useTranslation();
  const { record } = useLedger();
  const id = useEntryId();
  const [owner, setOwner] = useState(client);
  const [isPicking, setIsPicking] = useState(false);
  const { clearErrors, control, formState, handleSubmit, setValue, watch } = useCouponForm();
  const [kind, expires] = watch(['kind', 'expires']);

  function selectKind(selectedKind: typeof kind) {
    setValue('kind', selectedKind);
    clearErrors('value');
  }

  const save = handleSubmit(async ({ expires: hasExpiry, lastDay, ...terms }) => {
    const input = { id, clientId: owner?.id, ...terms, expiresAt: hasExpiry ? lastDay : undefined };
    if (!(await record(createCoupon, input, t('loyalty.created')))) return;
    onCreated?.();
    onClose();
  });

  return (
    <>
      <Sheet
        title={t('loyalty.newCoupon')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={<Button label={t('loyalty.create')} onPress={save} />}
      >
        <Segments
          label={t('loyalty.kind')}
          options={[
            { value: 'percent', label: t('loyalty.kinds.percent') },
            { value: 'fixed', label: t('loyalty.kinds.fixed') },
          ]}
          value={kind}
          onChange={selectKind}
        />
        {kind === 'percent' ? (
          <TextField
            control={control}
            name="value"
            label={t('loyalty.percentOff')}
            inputMode="numeric"
          />
        ) : (
          <MoneyField control={control} name="value" label={t('loyalty.amountOff')} />
        )}
        {!client && (
          <Labelled label={t('loyalty.owner')} hint={owner ? undefined : t('loyalty.anyoneHint')}>
            <ChipWrap>
              <Chip
                label={t('loyalty.anyone')}
                selected={!owner}
                onPress={() => setOwner(undefined)}
              />
              <Chip
                icon="account-outline"
                label={owner?.name ?? t('loyalty.oneClient')}
                selected={!!owner}
                onPress={() => setIsPicking(true)}
              />
            </ChipWrap>
          </Labelled>
        )}
        <TextField
          control={control}
          name="code"
          label={t('loyalty.code')}
          hint={t('loyalty.codeHint')}
          autoCorrect={false}
        />
        <RowGroup>
          <SwitchField control={control} name="expires" label={t('loyalty.expires')} />
        </RowGroup>
        {expires && (
          <DateTimeField
            control={control}
            name="lastDay"
            mode="date"
            label={t('loyalty.lastDay')}
          />
        )}
      </Sheet>
      {isPicking && (
        <ClientPickerSheet
          onPick={(picked) => {
            setOwner(picked);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
