import { PAYMENT_METHODS } from '@/constants/money';
import { lineOf } from '@/rules/presets/menu';
import { addDays } from '@/utils/days';
import { localTimeOf } from '@/utils/minutes';

import { createRandom } from '../../dev/samples/random';
import { createSalon } from '../support/salon';
import { ACTIONS } from './actions';

/** Picks come from the newest rows, so that several actions hit the same record. */
const RECENT_ROW_COUNT = 12;
const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => Array(action.weight).fill(action));

/** Random rule inputs that refer to the fixture's current rows and date. */
function createInputPicker(fixture, random) {
  const pickInteger = random.nextInt;
  const pickOne = (values) => (values.length > 0 ? random.pickItem(values) : undefined);
  const pickRow = (table, predicate = (_row) => true) =>
    pickOne(fixture.rows(table).filter(predicate).slice(-RECENT_ROW_COUNT));
  const pickDay = (minOffset, maxOffset) =>
    addDays(fixture.context().today, pickInteger(minOffset, maxOffset));
  return {
    salon: fixture.salon,
    pickInteger,
    pickOne,
    pickRow,
    pickDay,
    pickId: (table, predicate) => pickRow(table, predicate)?.id ?? 'unknown',
    pickOptional: (value) => pickOne([value, undefined, undefined]),
    pickMethod: () => pickOne(PAYMENT_METHODS),
    // Round amounts hit exact boundaries, and arbitrary amounts exercise rounding.
    pickAmount: () => pickOne([pickInteger(1, 8) * 10_000, pickInteger(1, 90_000)]),
    pickSmallAmount: () => pickOne([pickInteger(1, 3) * 5_000, pickInteger(1, 15_000)]),
    pickStart: () => localTimeOf(pickDay(-2, 4), 9 * 60 + pickInteger(0, 44) * 15),
    pickServices: () => [...new Set([pickRow('presets'), pickRow('presets')])].map(lineOf),
  };
}

/** Attempts `stepCount` random actions and returns one transition for each that changed data. */
export function simulateRun(seed, stepCount) {
  const random = createRandom(seed);
  const fixture = createSalon({ stampRule: { target: 3, couponValue: 10_000 } });
  for (const name of ['Ana', 'Minji', 'Yuki']) fixture.addClient({ name });

  const transitions = [];
  for (let step = 0; step < stepCount; step++) {
    const picker = createInputPicker(fixture, random);
    if (picker.pickInteger(1, 12) === 1) fixture.now = `${picker.pickDay(1, 3)}T08:00`;
    const { name, rule, pickInput } = picker.pickOne(WEIGHTED_ACTIONS);
    const before = fixture.salon;
    const outcome = fixture.attempt(rule, pickInput(picker));
    if (!outcome.ok || outcome.changes.length === 0) continue;
    const [after, context] = [fixture.salon, fixture.context()];
    transitions.push({ seed, step, name, before, after, context, value: outcome.value });
  }
  return transitions;
}
