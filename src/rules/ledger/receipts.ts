import type { PaymentMethod, Receipt } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';
import type { Part } from './bill';
import { owedOn } from './debts';
import { post, unpost } from './entries';
import { largestOf } from './order';
import { isStandingSale, receiptsOf, refundsOf } from './payments';
import {
  hasCome,
  isPositiveAmount,
  type LedgerRefusal,
  type LedgerRule,
  type Once,
} from './refusal';

export const addTip: LedgerRule<{ paymentId: string } & Once & Part, Receipt> = (
  salon,
  input,
  context,
) => {
  const { id = context.newId(), paymentId, method, amount, date = context.today } = input;
  const payment = findRow(salon, 'payments', paymentId);
  if (!payment || !isStandingSale(payment)) return refuse({ code: 'missing' });
  if (receiptsOf(salon, payment).some((row) => row.id === id))
    return refuse({ code: 'alreadyDone' });
  if (!isPositiveAmount(amount)) return refuse({ code: 'badAmount' });
  if (!hasCome(date, context.today)) return refuse({ code: 'badDay' });

  const { clientId } = payment;
  const tip: Receipt = { id, kind: 'tip', date, method, amount, clientId, paymentId };
  return accept('tipAdded', post(salon, { receipts: [tip] }), tip);
};

/** Corrects how and when money changed hands. No income moves. */
export const correctReceipt: LedgerRule<{ receiptId: string; method: PaymentMethod; date: Day }> = (
  salon,
  { receiptId, method, date },
  { today },
) => {
  const receipt = findRow(salon, 'receipts', receiptId);
  const payment = findRow(salon, 'payments', receipt?.paymentId);
  if (!receipt || !payment) return refuse({ code: 'missing' });
  if (!hasCome(date, today)) return refuse({ code: 'badDay' });

  const parts = receiptsOf(salon, payment).filter((row) => !standsAlone(row));
  const isLargestPart = largestOf(parts, ({ amount }) => amount) === receipt;
  return accept('receiptCorrected', [
    updateRow('receipts', receipt, { method, date }),
    ...(isLargestPart ? [updateRow('payments', payment, { method })] : []),
  ]);
};

/** A tip or a settlement can be undone without its payment. */
export const standsAlone = ({ kind }: Receipt): boolean => kind === 'tip' || kind === 'settlement';

function obstacleTo(salon: Salon, receipt: Receipt): LedgerRefusal | undefined {
  if (receipt.kind === 'tip') return undefined;
  const sale = findRow(salon, 'payments', receipt.paymentId);
  if (!sale || !standsAlone(receipt)) return { code: 'cannotUndo' };
  if (!findRow(salon, 'clients', sale.clientId)) return { code: 'clientDeleted' };

  // Money that she has since handed back cannot also never have come.
  const refunds = refundsOf(salon, sale);
  const inHand = sumBy([sale, ...refunds], ({ paid }) => paid) - owedOn(salon, sale);
  const undoFirst = refunds.at(-1);
  return undoFirst && inHand < receipt.amount ? { code: 'refunded', undoFirst } : undefined;
}

/** Takes back a tip, or a settlement, which has one receipt for each debt that it paid. */
export const undoReceipts: LedgerRule<{ receiptIds: readonly string[] }> = (salon, input) => {
  const receipts = input.receiptIds.flatMap((id) => findRow(salon, 'receipts', id) ?? []);
  if (receipts.length === 0) return refuse({ code: 'alreadyDone' });
  const obstacle = receipts.map((receipt) => obstacleTo(salon, receipt)).find(Boolean);
  return obstacle ? refuse(obstacle) : accept('receiptsUndone', unpost(salon, { receipts }));
};
