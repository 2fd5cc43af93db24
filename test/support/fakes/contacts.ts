// UNBUILT(importer)
export const createFakeContacts = (_core) => ({});
