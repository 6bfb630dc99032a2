import { jest } from '@jest/globals';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { queryClient } from '@/api';
import { useLayers } from '@/components/overlays/layers';
import '@/config/countries';
import { useSession } from '@/store/session';
import { useStartup } from '@/store/startup';
import { useToasts } from '@/store/toasts';
import { phone } from './phone';

export { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
export { phone, setNetwork } from './phone';
export { NO_ANSWER, OWNER, page, refusal, startStandIn } from './standIn';

export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

// Of several buttons with one name, the last is the one on top.
export async function press(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await pass(200);
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export const keepSignedIn = () =>
  phone.keychain.set('session.tokens', JSON.stringify({ accessToken: 'a1', refreshToken: 'r1' }));

// A cold start of the real app: memory is lost, and the phone's storage stays. `screens` adds route files.
export async function launchApp({ url = '/', screens = {} } = {}) {
  await cleanupAsync();
  queryClient.clear();
  for (const store of [useSession, useStartup, useToasts, useLayers]) store.setState(store.getInitialState());
  phone.showsSplash = true;
  const app = renderRouter({ appDir: path.resolve(__dirname, '../app'), overrides: screens }, { initialUrl: url });
  for (let step = 0; step < 4; step++) await pass(50);
  return app;
}
