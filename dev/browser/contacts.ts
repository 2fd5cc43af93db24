import type { Contacts } from '@/services/contacts';

// UNBUILT(importer)
export const createBrowserContacts = (): Contacts => ({});
