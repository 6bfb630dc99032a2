import { secureStorage } from '@/platform/secureStorage';
import { serverUrl } from '@/platform/serverAddress';

const KEY = 'session.tokens';
let current = null;

function keep(changes) {
  current = { ...current, ...changes };
  return secureStorage.write(KEY, JSON.stringify(current));
}

export const tokens = {
  get: () => current,
  async load() {
    const stored = JSON.parse(await secureStorage.read(KEY));
    // A newer build may name another server than the one that gave them.
    current = stored?.server && stored.server !== serverUrl() ? null : stored;
    return current;
  },
  save: ({ accessToken, refreshToken }) => keep({ accessToken, refreshToken, server: serverUrl() }),
  // The keychain of iOS outlasts a reinstall, so the lock has to be kept with what it guards.
  setWantsLock: (wantsLock) => keep({ wantsLock }),
  clear() {
    current = null;
    return secureStorage.remove(KEY);
  },
};
