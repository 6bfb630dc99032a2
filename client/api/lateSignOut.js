import { Platform } from 'react-native';
import { secureStorage } from '@/platform/secureStorage';
import { apiUrl, request } from './http';

const KEY = 'session.toSignOut';

export const signOutOnServer = (refreshToken, baseURL = apiUrl()) =>
  request({ baseURL, method: 'post', url: '/auth/logout', data: { refreshToken }, anonymous: true });

// The server sends a phone its pushes until it hears of the sign-out. A browser gets none, and has no keychain.
export const signOutLater = (refreshToken) => Platform.OS !== 'web' && secureStorage.write(KEY, refreshToken);

export const forgetLateSignOut = () => secureStorage.remove(KEY);

export async function finishSignOut() {
  const [baseURL, refreshToken] = [apiUrl(), await secureStorage.read(KEY)];
  if (!refreshToken) return;
  await signOutOnServer(refreshToken, baseURL);
  await forgetLateSignOut();
}
