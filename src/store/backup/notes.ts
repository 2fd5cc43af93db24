import type { KeyValueStorage } from '@/services/storage';

function deviceNote(key: string) {
  return {
    read: async (notes: KeyValueStorage) => (await notes.getMany([key]))[key] ?? undefined,
    write: (notes: KeyValueStorage, value: string) => notes.setMany({ [key]: value }),
    erase: (notes: KeyValueStorage) => notes.removeMany([key]),
  };
}

/** The time of the last backup, for as long as nothing has been entered since. */
export const fullyBackedUpNote = deviceNote('backup/fullyBackedUpAt');

/** The `uploadedAt` of the cloud copy that the open salon was written to or restored from. */
export const ownCloudCopyNote = deviceNote('backup/ownCloudCopy');

/** Present once this installation has emptied the vault of any earlier one's session. */
export const vaultClaimedNote = deviceNote('backup/vaultClaimed');
