// Metro finds every <language>/<namespace>.json, so a new file needs no entry anywhere.
export const localeFiles = [
  require.context('../../domain/locales', true, /\.json$/),
  require.context('../locales', true, /\.json$/),
];

// A phone has every language.
export const fetchLocaleFiles = async () => [];
