import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '#domain/languages.js';
import { deviceLanguage } from '@/platform/device';
import { localeFiles } from './localeFiles';

const resources = Object.fromEntries(LANGUAGES.map((language) => [language, {}]));
for (const files of localeFiles) {
  for (const file of files.keys()) {
    const [, language, namespace] = /([^/]+)\/([^/]+)\.json$/.exec(file);
    resources[language][namespace] = files(file);
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
