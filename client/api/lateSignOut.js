import { Platform } from 'react-native';
import { secureStorage } from '@/platform/secureStorage';
import { request } from './http';

const KEY = 'session.toSignOut';

export const signOutOnServer = (refreshToken) =>
  request({ method: 'post', url: '/auth/logout', data: { refreshToken }, anonymous: true });

// The server sends a phone its pushes until it hears of the sign-out. A browser gets none, and has no keychain.
export const signOutLater = (refreshToken) => Platform.OS !== 'web' && secureStorage.write(KEY, refreshToken);

export async function finishSignOut() {
  const refreshToken = await secureStorage.read(KEY);
  if (!refreshToken) return;
  await signOutOnServer(refreshToken);
  await secureStorage.remove(KEY);
}
