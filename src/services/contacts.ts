import type { ContactCard } from '@/types/import';

export type ContactPick =
  { status: 'picked'; card: ContactCard } | { status: 'cancelled' } | { status: 'denied' };

export interface AddressBook {
  /** `limited` means that the user shared only some contacts, which iOS 18 allows. */
  access: 'full' | 'limited' | 'denied';
  cards: ContactCard[];
}

/** Read-only access to the phone's contacts. Both methods request the permission if needed. */
export interface Contacts {
  /** Opens the system's picker for one contact. */
  pickContact(): Promise<ContactPick>;
  /** Returns every readable contact, in the address book's sort order. */
  readAddressBook(): Promise<AddressBook>;
}
