import { spanOf } from '@/rules/booking/diary';
import { creditLeftOf, freeCreditOf } from '@/rules/ledger/balance';
import { debtorsIn, owedOn } from '@/rules/ledger/debts';
import { canBeReturned } from '@/rules/ledger/topUp';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { stampCardOf } from '@/rules/loyalty/stamps';
import { reportFor } from '@/rules/report/report';
import { tillFor } from '@/rules/report/till';
import { applyChanges } from '@/rules/salon/changes';
import { documentOf } from '@/rules/salon/document';
import { readSalon } from '@/store/persistence/readSalon';
import { createSalonRepository } from '@/store/persistence/repository';
import { salonDocumentSchema } from '@/types/salon';
import { addDays, dayOf } from '@/utils/days';
import { sumBy } from '@/utils/sum';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { ALL_DATES } from '../support/ledger';
import { ACTIONS } from './actions';
import { simulateRun } from './simulate';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 8);
const STEP_COUNT = 600;

const runs = Array.from({ length: RUN_COUNT }, (_, index) =>
  simulateRun(FIRST_SEED + index, STEP_COUNT),
);
const transitions = runs.flat().map((each) => ({ ...each, ...documentOf(each.after) }));

/** Runs `assertion` after every action, or only after `actionNames`, and labels a failure. */
function assertEachTransition(assertion, actionNames = undefined) {
  for (const transition of transitions) {
    const { seed, step, name } = transition;
    if (actionNames && !actionNames.includes(name)) continue;
    try {
      assertion(transition);
    } catch (cause) {
      throw new Error(`Invariant failed after ${name} (seed ${seed}, step ${step})`, { cause });
    }
  }
}

const sumAmounts = (rows) => sumBy(rows, ({ amount }) => amount);
const excludeVoided = (payments) => payments.filter(({ voidedAt }) => !voidedAt);

test('the runs perform every action', () => {
  const performedNames = new Set(transitions.map(({ name }) => name));
  expect(performedNames).toEqual(new Set(ACTIONS.map(({ name }) => name)));
});

test('booked and completed bookings never overlap', () => {
  assertEachTransition(({ bookings }) => {
    const active = bookings
      .filter(({ status, durationMin }) => ['booked', 'completed'].includes(status) && durationMin)
      .sort((a, b) => (a.start < b.start ? -1 : 1));
    const overlapping = active.slice(1).filter((booking, index) => {
      const previous = active[index];
      const isSameDay = dayOf(previous.start) === dayOf(booking.start);
      return isSameDay && spanOf(previous).end > spanOf(booking).start;
    });
    expect(overlapping).toEqual([]);
  });
});

test('every balance equals its transactions, and a removed client’s add up to zero', () => {
  assertEachTransition(({ clients, balanceTxs }) => {
    const differences = Object.fromEntries(clients.map(({ id, balance }) => [id, balance]));
    for (const { clientId, amount } of balanceTxs)
      differences[clientId] = (differences[clientId] ?? 0) - amount;
    expect(Object.entries(differences).filter(([, difference]) => difference !== 0)).toEqual([]);
  });
});

test('no balance is negative', () => {
  assertEachTransition(({ clients }) => {
    expect(clients.filter(({ balance }) => balance < 0)).toEqual([]);
  });
});

test('every balance covers the deposits held from it', () => {
  assertEachTransition(({ clients, bookings }) => {
    const freeCredit = Object.fromEntries(clients.map(({ id, balance }) => [id, balance]));
    for (const { clientId, deposit = 0 } of bookings)
      freeCredit[clientId] = (freeCredit[clientId] ?? 0) - deposit;
    expect(Object.keys(freeCredit).filter((clientId) => freeCredit[clientId] < 0)).toEqual([]);
  });
});

test('all free credit belongs to an entry from which it can be returned', () => {
  assertEachTransition(({ after, clients, balanceTxs }) => {
    // Several deposits of one booking are a single credit source.
    const sources = new Map(
      balanceTxs.filter(canBeReturned).map((entry) => [entry.bookingId ?? entry.id, entry]),
    );
    const credits = [...sources.values()].map((entry: never) => creditLeftOf(after, entry));
    const expected = sumBy(clients, ({ id }) => freeCreditOf(after, id));
    expect(sumBy(credits, ({ credit }) => credit)).toBe(expected);
  });
});

test('no coupon is used twice', () => {
  assertEachTransition(({ payments }) => {
    const couponIds = excludeVoided(payments).flatMap(({ couponId }) => couponId ?? []);
    expect(new Set(couponIds).size).toBe(couponIds.length);
  });
});

test('a coupon is marked used exactly when a payment has it', () => {
  assertEachTransition(({ payments, coupons }) => {
    const usedIds = new Set(excludeVoided(payments).map(({ couponId }) => couponId));
    expect(coupons.filter(({ id, usedAt }) => usedIds.has(id) !== !!usedAt)).toEqual([]);
  });
});

test('no debt is negative', () => {
  assertEachTransition(({ after, payments }) => {
    expect(payments.filter((payment) => owedOn(after, payment) < 0)).toEqual([]);
  });
});

test('a removed client owes nothing', () => {
  assertEachTransition(({ after, clients }) => {
    const clientIds = new Set(clients.map(({ id }) => id));
    expect(debtorsIn(after).filter(({ clientId }) => !clientIds.has(clientId))).toEqual([]);
  });
});

test('refunds never make a category’s total income negative', () => {
  assertEachTransition(({ after }) => {
    const { incomeByCategory } = reportFor(after, ALL_DATES);
    expect(Math.min(...Object.values(incomeByCategory))).toBeGreaterThanOrEqual(0);
  });
});

test('a sale followed by its undo restores every record', () => {
  const getRecords = (salon) => {
    const { payments, clients, ...tables } = documentOf(salon);
    const stampCards = clients.map(({ id }) => stampCardOf(salon, id));
    return { ...tables, clients, stampCards, payments: excludeVoided(payments) };
  };
  assertEachTransition(
    ({ before, after, context, value: payment }) => {
      const outcome = undoCheckout(after, { paymentId: payment.id }, context);
      const restored = outcome.ok && getRecords(applyChanges(after, outcome.changes));
      expect(restored).toEqual(getRecords(before));
    },
    ['checkOut', 'quickSale'],
  );
});

test('total received = income + tips + client balances − unfunded credit − client debts', () => {
  assertEachTransition(({ after, clients, receipts, balanceTxs }) => {
    const { income } = reportFor(after, ALL_DATES);
    const tips = sumAmounts(receipts.filter(({ kind }) => kind === 'tip'));
    const credit = sumBy(clients, ({ balance }) => balance);
    const unfundedCredit = sumBy(balanceTxs, ({ unfunded = 0 }) => unfunded);
    const owed = sumAmounts(debtorsIn(after));
    expect(sumAmounts(receipts)).toBe(income + tips + credit - unfundedCredit - owed);
  });
});

test('the same equation holds for the reported figures of any date range', () => {
  assertEachTransition(({ after, context, step }) => {
    const from = addDays(context.today, -(step % 41));
    const range = { from, to: addDays(from, step % 37) };
    const opening = tillFor(after, { ...ALL_DATES, to: addDays(from, -1) });
    const { received, tips, credit, unfundedCredit, owed } = tillFor(after, range);
    const [creditChange, owedChange] = [credit - opening.credit, owed - opening.owed];
    const { income } = reportFor(after, range);
    expect(received).toBe(income + tips + creditChange - unfundedCredit - owedChange);
  });
});

test('refunds, returns and changes to clients or presets leave earlier days unchanged', () => {
  assertEachTransition(
    ({ before, after, context }) => {
      const range = { ...ALL_DATES, to: addDays(context.today, -1) };
      expect(tillFor(after, range)).toEqual(tillFor(before, range));
      expect(reportFor(after, range)).toEqual(reportFor(before, range));
    },
    ['refund', 'writeOff', 'returnCredit', 'deleteClient', 'mergeClients', 'savePreset'],
  );
});

test('the final data of every run satisfies the document schema', () => {
  for (const run of runs)
    expect(salonDocumentSchema.safeParse(documentOf(run.at(-1).after)).error).toBeUndefined();
});

test('saving after every action and reloading changes nothing', async () => {
  const reloadInterval = 25;
  for (const run of runs) {
    const storage = createMemoryStorage();
    const repository = createSalonRepository(storage);
    for (const [index, { after }] of run.entries()) {
      await repository.inTurn((write) => write(after));
      if (index % reloadInterval === 0)
        expect(await readSalon(storage)).toEqual(expect.objectContaining({ salon: after }));
    }
  }
});
