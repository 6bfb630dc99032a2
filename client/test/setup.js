import { beforeEach, jest } from '@jest/globals';
import { resetPhone } from './phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.mock('expo-splash-screen', () => require('./phone').splashScreen);
jest.mock('expo-local-authentication', () => require('./phone').localAuthentication);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: require('./phone').constants,
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('socket.io-client', () => require('./mocks/socket'));

// Nothing is laid out under jest, so the list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});

// require.context belongs to Metro.
jest.mock('@/config/localeFiles', () => ({
  localeFiles: ['../domain/locales', 'locales'].map((folder) => require('./mocks/context').filesIn(folder, /\.json$/)),
}));
jest.mock('@/features/registry/entryFiles', () => ({
  entryFiles: require('./mocks/context').filesIn('features', /^\.\/[^/]+\/entries\.jsx?$/),
}));
jest.mock('@/features/registry/slotFiles', () => ({
  slotFiles: require('./mocks/context').filesIn('features', /^\.\/[^/]+\/slots\.jsx?$/),
}));

// Hermes lacks these. Lint keeps them out of the app, and this out of the shared rules and the libraries.
const MISSING = [
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Intl, 'DisplayNames ListFormat Locale RelativeTimeFormat Segmenter supportedValuesOf'],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Intl.DateTimeFormat.prototype, 'formatRange'],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].keys())),
    'drop every filter find flatMap forEach map reduce some take toArray',
  ],
];
for (const [owner, names] of MISSING) for (const name of names.split(' ')) delete owner[name];

beforeEach(resetPhone);
