import type { Contacts } from '@/services/contacts';

// UNBUILT(importer)
export const createContacts = (): Contacts => ({});
