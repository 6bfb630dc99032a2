import { jest } from '@jest/globals';

// The state of the pretend phone, and the native modules that report it.
export const phone = {};
const networkListeners = new Set();

export function setNetwork(isConnected) {
  phone.isConnected = isConnected;
  networkListeners.forEach((listener) => listener({ isConnected }));
}

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: phone.isConnected });
    return () => networkListeners.delete(listener);
  },
};

export const secureStore = {
  getItem: (key) => phone.keychain?.get(key) ?? null,
  getItemAsync: async (key) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
};

export const splashScreen = {
  preventAutoHideAsync: async () => true,
  hideAsync: async () => void (phone.showsSplash = false),
};

export const localAuthentication = {
  hasHardwareAsync: async () => phone.hasBiometrics,
  isEnrolledAsync: async () => phone.hasBiometrics,
  authenticateAsync: async () => ({ success: phone.isOwnersFace }),
};

export const constants = { expoConfig: {} };

export async function resetPhone() {
  Object.assign(phone, {
    isConnected: true,
    keychain: new Map(),
    showsSplash: true,
    hasBiometrics: false,
    isOwnersFace: false,
  });
  constants.expoConfig = {
    name: 'Sample',
    version: '1.0.0',
    scheme: 'businesssuite',
    extra: { apiUrl: 'https://suite.example' },
  };
  await require('@react-native-async-storage/async-storage').clear();
}
