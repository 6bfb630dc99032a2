import { secureStorage } from '@/platform/secureStorage';

const KEY = 'session.tokens';
let current = null;

export const tokens = {
  get: () => current,
  async load() {
    current = JSON.parse(await secureStorage.read(KEY));
    return current;
  },
  save({ accessToken, refreshToken }) {
    current = { accessToken, refreshToken };
    return secureStorage.write(KEY, JSON.stringify(current));
  },
  clear() {
    current = null;
    return secureStorage.remove(KEY);
  },
};
