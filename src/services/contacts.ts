// UNBUILT(importer)
export type Contacts = object;
