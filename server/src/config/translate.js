import { readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { LANGUAGES } from '#domain/languages.js';
import { memoize } from '#domain/memoize.js';
import { withEveryPlural } from '#domain/plurals.js';
import { filesIn } from './discover.js';
import { PACKAGE_ROOT } from './env.js';

function stringsOf(language) {
  const folders = ['domain/locales', 'server/src/locales'].map((folder) => path.join(PACKAGE_ROOT, folder, language));
  const read = (folder, name) => [path.basename(name, '.json'), JSON.parse(readFileSync(path.join(folder, name)))];
  return Object.fromEntries(folders.flatMap((folder) => filesIn(folder, '.json').map((name) => read(folder, name))));
}

const translations = i18next.createInstance({
  resources: { en: stringsOf('en') },
  fallbackLng: 'en',
  initAsync: false,
  // Results are plain text. Whatever puts them in a page escapes them there.
  interpolation: { escapeValue: false },
});
translations.init();

// A draft may have no number yet. A sentence about it then uses its `_unnumbered` form, or says "This document".
const namingDrafts = (t) => (key, params) =>
  t(key, params?.number === null ? { ...params, context: 'unnumbered', number: t('documents:thisDocument') } : params);

// Most of a PDF's or a page's strings are plain labels, and looking one up costs more than drawing it.
function rememberingLabels(t) {
  const label = memoize((key) => t(key));
  return (key, params) => (params === undefined && typeof key === 'string' ? label(key) : t(key, params));
}

// translator('de')('terms:status.paid')
export const translator = memoize((language) => {
  if (LANGUAGES.includes(language) && !translations.getDataByLanguage(language)) {
    for (const [name, strings] of Object.entries(stringsOf(language)))
      translations.addResourceBundle(language, name, withEveryPlural(language, strings));
  }
  return rememberingLabels(namingDrafts(translations.getFixedT(language)));
});
