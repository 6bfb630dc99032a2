export const files = [
  require.context('../../../domain/locales', true, /^\.\/de\/.+\.json$/),
  require.context('../../locales', true, /^\.\/de\/.+\.json$/),
];
