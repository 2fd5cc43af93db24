import type { ContactCard, Sheet } from '@/types/import';

import { FAX_LABEL, MOBILE_LABEL } from '../cells/phones';

const ROLES = [
  'name',
  'givenName',
  'middleName',
  'familyName',
  'nickname',
  'reading',
  'givenReading',
  'familyReading',
  'mobile',
  'phone',
  'birthday',
  'notes',
  'tags',
] as const;

function cellsOf(card: ContactCard): string[] {
  const numbers = (areMobiles: boolean) =>
    card.phones
      .filter(({ label }) => !FAX_LABEL.test(label) && MOBILE_LABEL.test(label) === areMobiles)
      .map(({ number }) => number)
      .join('\n');
  return ROLES.map((role) =>
    role === 'mobile' || role === 'phone' ? numbers(role === 'mobile') : (card[role] ?? ''),
  );
}

/** Contacts as rows, so that they are read and checked like any other list. */
export const sheetOfCards = (cards: readonly ContactCard[]): Sheet => ({
  name: '',
  roles: ROLES,
  lines: cards.map((card, at) => ({ number: at + 1, cells: cellsOf(card) })),
});
