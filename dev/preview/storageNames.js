/** localStorage keys that stand in for the phone's settings. A flag is on when its value is "true". */
export const SETTING_KEYS = {
  apiUrl: 'preview.apiUrl',
  isAirplaneMode: 'preview.isAirplaneMode',
  isPermissionDenied: 'preview.isPermissionDenied',
};

/** Prefix of the localStorage keys that stand in for the keychain. */
export const SECRET_KEY_PREFIX = 'secret.';

/** The IndexedDB database and object store that stand in for AsyncStorage. */
export const STORAGE_DATABASE = { databaseName: 'preview-storage', storeName: 'items' };
