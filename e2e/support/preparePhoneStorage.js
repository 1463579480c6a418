import {
  SECRET_KEY_PREFIX,
  SETTING_KEYS,
  STORAGE_DATABASE,
} from '../../dev/preview/storageNames.js';

// Runs in the browser.
async function writeBrowserStorage({ localEntries, items, databaseName, storeName }) {
  localEntries.forEach(([key, value]) => localStorage.setItem(key, value));
  await new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(storeName);
      items.forEach(([key, value]) => store.put(value, key));
    };
    request.onsuccess = resolve;
    request.onerror = () => reject(request.error);
  });
}

/** Stores `apiUrl` and the contents of an in-memory `disk` on the preview's origin, before the app runs. */
export async function preparePhoneStorage(page, { apiUrl, disk }) {
  const secretEntries = [...disk.secrets].map(([key, value]) => [SECRET_KEY_PREFIX + key, value]);
  await page.goto('/blank.html');
  await page.evaluate(writeBrowserStorage, {
    localEntries: [[SETTING_KEYS.apiUrl, apiUrl], ...secretEntries],
    items: [...disk.items],
    ...STORAGE_DATABASE,
  });
}
