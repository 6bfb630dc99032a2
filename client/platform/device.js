import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { isTimeZone } from '#domain/dates.js';
import { LANGUAGES } from '#domain/languages.js';

export const installedVersion = () => Constants.expoConfig.version;

// A browser has none, so the server names it by its user agent.
export const deviceName = () => (Platform.OS === 'web' ? undefined : Constants.deviceName?.slice(0, 80));

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const deviceRegion = () => getLocales()[0]?.regionCode;

export const deviceCurrency = () => getLocales()[0]?.currencyCode;

// A device may name a zone that its own Intl refuses, such as GMT+05:30 or Etc/Unknown.
export function deviceTimeZone() {
  const [{ timeZone }] = getCalendars();
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}
