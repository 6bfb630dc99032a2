import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { LANGUAGES } from '#domain/languages.js';

export const installedVersion = () => Constants.expoConfig.version;

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

export const deviceRegion = () => getLocales()[0]?.regionCode;

export const deviceCurrency = () => getLocales()[0]?.currencyCode;

export const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? 'UTC';
