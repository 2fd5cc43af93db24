import type { Client } from '@/types/client';
import type { ContactCard } from '@/types/import';
import type { Day } from '@/types/primitives';
import { localTimeOf } from '@/utils/minutes';

import { newClient } from '../newClient';
import { fullNameOf } from './cells/names';

function getDisplayName(card: ContactCard): string {
  const { name = '', givenName = '', middleName, familyName = '', nickname = '' } = card;
  return fullNameOf(name, { given: givenName, middle: middleName, family: familyName }) || nickname;
}

/**
 * Returns the named contacts as unsaved clients, so that the client search works on them.
 * Each id is the contact's index in `cards`.
 */
export const getContactChoices = (cards: readonly ContactCard[], today: Day): Client[] =>
  cards
    .map((card, index) =>
      newClient(
        { name: getDisplayName(card), phone: card.phones[0]?.number, notes: card.notes ?? '' },
        { today, now: localTimeOf(today, 0), newId: () => String(index) },
      ),
    )
    .filter(({ name }) => name !== '');
