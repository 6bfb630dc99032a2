import { afterEach, expect, it, jest } from '@jest/globals';
import { LANGUAGES } from '#domain/languages.js';

function configWith(variables) {
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });
  let config;
  jest.isolateModules(() => {
    config = require('../app.config');
  });
  return config;
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('refuses a release build whose server is not on HTTPS', () => {
  const release = (address) => () => configWith({ EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: address });
  expect(release('http://suite.example')).toThrow('https://');
  expect(release('')).not.toThrow();
  expect(release('https://suite.example')).not.toThrow();
});

it.each(LANGUAGES)('tells iOS in %s why it may ask for each permission', (language) => {
  const reasons = configWith({}).locales[language].ios;
  for (const use of ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'FaceID']) {
    expect(reasons[`NS${use}UsageDescription`]).toMatch(/\w/);
  }
});
