import { describe, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/api';
import { SAVED_LIMITS } from '@/api/savedQueries';
import {
  act,
  keepSignedIn,
  launchApp,
  NO_ANSWER,
  page,
  pass,
  phone,
  press,
  refusal,
  screen,
  setNetwork,
  startStandIn,
} from './app';

const BANNER = 'You are offline. Changes are paused.';
const openList = () => launchApp({ url: '/clients' });
const everythingStored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function seeListOnline() {
  const server = startStandIn({
    'GET /clients': page([{ id: '1', name: 'Harbour Tools', kind: 'customer', tags: [], balance: 0 }]),
  });
  keepSignedIn();
  await openList();
  expect(screen.getByText('Harbour Tools')).toBeOnTheScreen();
  return server;
}

describe('offline', () => {
  it('shows the saved clients after a restart, with a banner and no way to create', async () => {
    await seeListOnline();
    phone.isConnected = false;
    await openList();
    expect(screen.getByText('Harbour Tools')).toBeOnTheScreen();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New client' })).toBeDisabled();
    expect(phone.showsSplash).toBe(false);

    act(() => setNetwork(true));
    await pass(100);
    expect(screen.getByRole('button', { name: 'New client' })).toBeEnabled();
  });

  it('counts a server that does not answer as offline, until it does', async () => {
    const { routes } = await seeListOnline();
    const working = { ...routes };
    for (const route in routes) routes[route] = () => Promise.reject(NO_ANSWER);
    await openList();
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Harbour Tools')).toBeOnTheScreen();

    Object.assign(routes, working);
    await pass(3100);
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  it('drops a saved list that the role may no longer see', async () => {
    const server = await seeListOnline();
    server.routes['GET /clients'] = () => Promise.reject(refusal(403, 'forbidden'));
    await openList();
    expect(screen.queryByText('Harbour Tools')).toBeNull();
    expect(await everythingStored()).not.toContain('Harbour Tools');
  });

  it('wipes the account from the device at sign-out', async () => {
    const server = await seeListOnline();
    await launchApp({ url: '/more' });
    await press('Sign out');
    await pass(200);
    await press('Sign out');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(server.sent('POST /auth/logout')[0].body).toEqual({ refreshToken: 'r1' });
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
    expect(phone.keychain.size).toBe(0);
  });

  it('keeps the newest answers within the storage limit', async () => {
    await seeListOnline();
    for (let index = 0; index < 40; index++) {
      await queryClient.fetchQuery({
        queryKey: [`/large/${index}/`],
        queryFn: () => 'x'.repeat(100_000),
        meta: { save: true },
      });
    }
    const stored = await everythingStored();
    expect(stored.length).toBeLessThan(SAVED_LIMITS.total * 1.05);
    expect(stored).toContain('/large/39/');
    expect(stored).not.toContain('/large/0/');
  });
});
