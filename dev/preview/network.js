import { SETTING_KEYS } from './storageNames.js';

const EVENT_NAMES = ['online', 'offline', 'storage'];

function isConnected() {
  return navigator.onLine && localStorage.getItem(SETTING_KEYS.isAirplaneMode) !== 'true';
}

export const network = {
  fetchStream: (url, options) => fetch(url, options),

  subscribe(listener) {
    const reportState = () => listener(isConnected());
    queueMicrotask(reportState);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
