import { SAMPLE_CONTACTS } from '../../../dev/standIns/sampleContacts';

export const createFakeContacts = (_core) => ({
  pickContact: jest.fn(async () => ({ status: 'picked', card: SAMPLE_CONTACTS[0] })),
  readAddressBook: jest.fn(async () => ({ access: 'full', cards: SAMPLE_CONTACTS })),
});
