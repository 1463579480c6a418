import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { SECRET_KEY_PREFIX, STORAGE_DATABASE } from './storageNames.js';

const store = createStore(STORAGE_DATABASE.databaseName, STORAGE_DATABASE.storeName);

/** AsyncStorage's own browser build uses localStorage, whose quota is less than a large garage. */
export const storage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  async multiGet(itemKeys) {
    const values = await getMany(itemKeys, store);
    return itemKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (itemKeys) => delMany(itemKeys, store),
  getAllKeys: () => keys(store),
};

export const secrets = {
  getSecret: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
};
