import { getLocales } from 'expo-localization';

const DEFAULT_CURRENCY = 'USD';

/** Returns the ISO 4217 code of the phone's region. A locale without a region has no currency. */
export function getCurrency() {
  return getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
}
