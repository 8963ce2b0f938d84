import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage, SecureStorage } from '../../src/services/adapters/types';

// Separate databases: on a phone, either store can outlive the other.
const itemStore = createStore('storage', 'items');
const secretStore = createStore('secureStorage', 'items');
const SECRET_KEY = 'secret';

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(itemStore),
  getItem: async (key) => (await get<string>(key, itemStore)) ?? null,
  setItem: (key, value) => set(key, value, itemStore),
  removeItems: (itemKeys) => delMany([...itemKeys], itemStore),
};

export const secureStorage: SecureStorage = {
  getSecret: async () => (await get<string>(SECRET_KEY, secretStore)) ?? null,
  setSecret: (value) => set(SECRET_KEY, value, secretStore),
  removeSecret: () => del(SECRET_KEY, secretStore),
};
