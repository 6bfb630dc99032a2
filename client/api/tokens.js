import { secureStorage } from '@/platform/secureStorage';

const KEY = 'session.tokens';
let current = null;

function keep(changes) {
  current = { ...current, ...changes };
  return secureStorage.write(KEY, JSON.stringify(current));
}

export const tokens = {
  get: () => current,
  async load() {
    current = JSON.parse(await secureStorage.read(KEY));
    return current;
  },
  save: ({ accessToken, refreshToken }) => keep({ accessToken, refreshToken }),
  // The keychain of iOS outlasts a reinstall, so the lock has to be kept with what it guards.
  setWantsLock: (wantsLock) => keep({ wantsLock }),
  clear() {
    current = null;
    return secureStorage.remove(KEY);
  },
};
