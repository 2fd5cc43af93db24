import type { KeyValueStorage } from '@/services/storage';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return { ...storage, values };
}
