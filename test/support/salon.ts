import onboarding from '@/i18n/locales/en/onboarding';
import { newClient } from '@/rules/newClient';
import { activePresets, lineOf } from '@/rules/presets/menu';
import { addRow, applyChanges, updateSettings } from '@/rules/salon/changes';
import { emptySalon } from '@/rules/salon/document';
import { allRows, findRow } from '@/rules/salon/queries';
import { defaultSettings } from '@/rules/settings/defaults';
import { finishOnboarding } from '@/rules/settings/onboarding';
import { sumBy } from '@/utils/sum';

/** A Wednesday. */
export const NOW = '2027-03-10T08:00';

/** An onboarded salon, in English and in won unless told otherwise, that a test acts on by rules. */
export function createSalon({ now = NOW, currency = 'KRW', ...settings } = {}) {
  let ids = 0;
  const desk = {
    now,
    salon: emptySalon(defaultSettings({ languages: ['en'] })),
    context: () => ({ now: desk.now, today: desk.now.slice(0, 10), newId: () => `row-${++ids}` }),
    /** Applies the rule if it accepts, and returns its outcome. */
    attempt(rule, input) {
      const outcome = rule(desk.salon, input, desk.context());
      if (outcome.ok) desk.apply(...outcome.changes);
      return outcome;
    },
    /** Returns the rule's value, and throws if it refuses. */
    run(rule, input) {
      const outcome = desk.attempt(rule, input);
      if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.refusal)}`);
      return outcome.value;
    },
    apply(...changes) {
      desk.salon = applyChanges(desk.salon, changes);
    },
    add(table, row) {
      desk.apply(addRow(table, row));
      return row;
    },
    rows: (table) => allRows(desk.salon[table]),
    find: (table, id) => findRow(desk.salon, table, id),
    service: (stockKey) =>
      lineOf(activePresets(desk.salon.presets).find((preset) => preset.stockKey === stockKey)),
    addClient: (details = {}) =>
      desk.add('clients', newClient({ name: 'Minji Kim', ...details }, desk.context())),
    /** Puts a booking in place without asking the calendar's rules. */
    addBooking: (client, start, { services = [desk.service('basicGel')], ...details } = {}) =>
      desk.add('bookings', {
        id: desk.context().newId(),
        clientId: client.id,
        start,
        durationMin: sumBy(services, (line) => line.durationMin),
        presetIds: services.flatMap((line) => line.presetId ?? []),
        services,
        price: sumBy(services, (line) => line.price),
        status: 'booked',
        note: '',
        ...details,
      }),
  };
  const { hours } = desk.salon.settings;
  desk.run(finishOnboarding, { currency, hours, presetNames: onboarding.stockPresets });
  desk.apply(updateSettings(settings));
  return desk;
}
