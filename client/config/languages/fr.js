export const files = [
  require.context('../../../domain/locales', true, /^\.\/fr\/.+\.json$/),
  require.context('../../locales', true, /^\.\/fr\/.+\.json$/),
];
