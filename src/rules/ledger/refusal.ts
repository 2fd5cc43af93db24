import { MAX_AMOUNT } from '@/constants/limits';
import type { Payment } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import { isRealDay } from '@/utils/days';

import type { Rule } from '../salon/rule';

export type LedgerRefusal =
  | {
      code:
        | 'missing'
        /** The second of two taps. */
        | 'alreadyDone'
        | 'badAmount'
        | 'badDay'
        | 'badCode'
        | 'badExpiry'
        | 'notBooked'
        | 'stillBooked'
        | 'nothingSold'
        | 'couponUnusable'
        | 'walkInCannotOwe'
        | 'clientDeleted'
        | 'cannotUndo'
        | 'creditSpent'
        | 'creditReturned'
        | 'depositReleased';
    }
  | { code: 'tooMuch' | 'belowSpent'; limit: number }
  | { code: 'settled'; date: Day }
  | { code: 'refunded' | 'rewardEarned' | 'rewardSpent'; undoFirst: Payment };

export type LedgerRule<Input, Value = undefined> = Rule<Input, Value, LedgerRefusal>;

export interface Once {
  /** The new entry's id. A form chooses it on opening, so that two taps make one entry. */
  id?: string;
}

export const isAmount = (amount: number): boolean =>
  Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT;

export const isPositiveAmount = (amount: number): boolean => isAmount(amount) && amount > 0;

export const hasCome = (day: Day, today: Day): boolean =>
  day === today || (day < today && isRealDay(day));
