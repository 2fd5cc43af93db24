import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { undoReceipts } from '@/rules/ledger/receipts';
import type { LedgerRefusal, LedgerRule } from '@/rules/ledger/refusal';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import type { BalanceTx, Payment, Receipt } from '@/types/ledger';

import { useFeedback } from '../useFeedback';
import { useFormats } from '../useFormats';
import { usePerform } from '../usePerform';
import { useServices } from '../useServices';

/** The id of the entry that a form will make, fixed while it is open so that two taps make one. */
export function useEntryId(): string {
  const { newId } = useServices();
  return useState(() => newId())[0];
}

/** Runs the money rules and tells her how each went. Each function resolves to whether it did. */
export function useLedger() {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const { showSuccess, showError } = useFeedback();
  const perform = usePerform();

  function showRefusal(refusal: LedgerRefusal) {
    if (refusal.code === 'alreadyDone') return;
    if (refusal.code === 'missing') return showError(t('common.errors.missing'));
    const blockingPayment = 'undoFirst' in refusal ? refusal.undoFirst : undefined;
    const day = 'date' in refusal ? refusal.date : blockingPayment?.date;
    const message = t(`ledger.refusals.${refusal.code}`, {
      amount: 'limit' in refusal ? money(refusal.limit) : '',
      date: day ? date(day) : '',
    });
    const openPayment = () => router.push(`/payment/${blockingPayment?.id}`);
    showError(message, blockingPayment && { label: t('ledger.open'), onPress: openPayment });
  }

  async function record<Input, Value>(
    rule: LedgerRule<Input, Value>,
    input: NoInfer<Input>,
    message: string | ((value: Value) => string),
    undo?: (value: Value) => unknown,
  ): Promise<boolean> {
    const outcome = await perform(rule, input);
    if (outcome.ok) {
      const { value } = outcome;
      const action = undo && { label: t('common.undo'), onPress: () => undo(value) };
      showSuccess(typeof message === 'string' ? message : message(value), action);
    } else showRefusal(outcome.refusal);
    return outcome.ok;
  }

  const undone = t('ledger.undone');
  return {
    record,
    showRefusal,
    undoPayment: ({ id }: Payment) => record(undoCheckout, { paymentId: id }, undone),
    undoEntry: ({ id }: BalanceTx) => record(undoBalanceEntry, { entryId: id }, undone),
    undoReceipts: (receipts: readonly Receipt[]) =>
      record(undoReceipts, { receiptIds: receipts.map(({ id }) => id) }, undone),
  };
}
