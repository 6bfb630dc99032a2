import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

// In the keychain, as the tokens are, since that outlasts a reinstall on iOS. Read at once, before any call can leave.
const KEY = 'server.address';
let chosen;

// The server that the user chose, or else the build's own from EXPO_PUBLIC_API_URL. Blank if there is neither.
export function serverUrl() {
  if (chosen === undefined) chosen = SecureStore.getItem(KEY);
  return chosen ?? (Constants.expoConfig.extra?.apiUrl ?? '').replace(/\/$/, '');
}

export async function keepServerUrl(url) {
  await SecureStore.setItemAsync(KEY, url);
  chosen = url;
}
