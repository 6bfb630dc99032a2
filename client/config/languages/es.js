export const files = [
  require.context('../../../domain/locales', true, /^\.\/es\/.+\.json$/),
  require.context('../../locales', true, /^\.\/es\/.+\.json$/),
];
