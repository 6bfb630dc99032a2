export const files = [
  require.context('../../../domain/locales', true, /^\.\/en\/.+\.json$/),
  require.context('../../locales', true, /^\.\/en\/.+\.json$/),
];
