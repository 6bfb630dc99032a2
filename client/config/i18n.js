import { createInstance } from 'i18next';
import { useEffect, useReducer } from 'react';
import { initReactI18next } from 'react-i18next';
import { withEveryPlural } from '#domain/plurals.js';
import { deviceLanguage } from '@/platform/device';
import { fetchLocaleFiles, localeFiles } from './localeFiles';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

function addStrings(folders) {
  for (const files of folders) {
    for (const file of files.keys()) {
      const [, language, namespace] = /([^/]+)\/([^/]+)\.json$/.exec(file);
      const strings = withEveryPlural(language, files(file));
      i18n.addResourceBundle(language, namespace, strings, false, true, { silent: true, skipCopy: true });
    }
  }
}
addStrings(localeFiles);

const isLoaded = (language) => i18n.hasResourceBundle(language, 'common');

export async function loadLanguage(language) {
  if (!isLoaded(language)) addStrings(await fetchLocaleFiles(language));
}

let wanted = i18n.language;

// The app keeps its language until the strings of the new one are there.
export async function speak(language) {
  wanted = language;
  if (!isLoaded(language)) await loadLanguage(language);
  if (language === wanted && language !== i18n.language) i18n.changeLanguage(language);
}

// Strings in another language than the app's own, which stands in while they are fetched.
export function useStringsIn(language, namespace) {
  const [, drawAgain] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!isLoaded(language)) loadLanguage(language).then(drawAgain);
  }, [language]);
  return i18n.getFixedT(isLoaded(language) ? language : null, namespace);
}
