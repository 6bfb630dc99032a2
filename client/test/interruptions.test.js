import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { AppState, Platform, Share } from 'react-native';
import { socket } from '@/api';
import { enqueue } from '@/features/chat/outbox';
import { shareLink } from '@/platform/links';
import {
  act,
  fireEvent,
  keepSignedIn,
  launchApp,
  OWNER,
  page,
  pass,
  phone,
  press,
  refusal,
  screen,
  setNetwork,
  startStandIn,
  type,
} from './app';

const client = (id, name) => ({ id, name, kind: 'customer', tags: [], balance: 0 });
const CLIENTS = { 'GET /clients': page([client('1', 'Harbour Tools'), client('2', 'Łukasz Müller')]) };

async function open(url, routes) {
  const server = startStandIn(routes);
  keepSignedIn();
  await launchApp({ url });
  return server;
}

async function typeNewName() {
  await press('Change name');
  await pass(200);
  type('Name', 'Half a na');
}

function controlAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (state) => {
    AppState.currentState = state;
    act(() => [...listeners].forEach((listener) => listener(state)));
    await pass(200);
  };
}

describe('an open app', () => {
  it('locks in the background, above a sheet, and keeps the typing', async () => {
    const moveTo = controlAppState();
    startStandIn();
    phone.keychain.set('session.tokens', JSON.stringify({ accessToken: 'a1', refreshToken: 'r1', wantsLock: true }));
    Object.assign(phone, { hasBiometrics: true, isOwnersFace: true });
    await launchApp();
    act(() => router.push('/settings/profile'));
    await pass(500);
    await typeNewName();

    await moveTo('background');
    phone.isOwnersFace = false;
    await moveTo('active');
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();

    phone.isOwnersFace = true;
    await press('Unlock');
    expect(screen.queryByText('Welcome back')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');
  });

  it('stays unlocked through a short visit to Android’s share sheet, and no other', async () => {
    const moveTo = controlAppState();
    jest.spyOn(Share, 'share').mockResolvedValue({});
    startStandIn();
    phone.keychain.set('session.tokens', JSON.stringify({ accessToken: 'a1', refreshToken: 'r1', wantsLock: true }));
    Object.assign(phone, { hasBiometrics: true, isOwnersFace: true });
    await launchApp();
    phone.isOwnersFace = false;
    async function isLockedAfterSharing(milliseconds) {
      await shareLink('https://suite.example/p/d/1');
      await moveTo('background');
      jest.setSystemTime(Date.now() + milliseconds);
      await moveTo('active');
      return screen.queryByText('Welcome back') !== null;
    }
    expect(await isLockedAfterSharing(10_000)).toBe(Platform.OS !== 'android');
    expect(await isLockedAfterSharing(600_000)).toBe(true);
  });

  it('says that an ended session took unsent chat messages with it', async () => {
    const refuse = () => Promise.reject(refusal(401, 'unauthenticated'));
    await open('/settings/profile', { 'PATCH /me': refuse, 'POST /auth/refresh': refuse });
    socket.disconnect();
    act(() => ['One', 'Two'].forEach((text) => enqueue({ channelId: '1', text })));
    await typeNewName();
    await press('Save');
    expect(screen.getByText(/2 chat messages could not be sent/)).toBeOnTheScreen();
  });

  it('keeps a sheet’s typing through maintenance', async () => {
    const server = await open('/settings/profile', { 'PATCH /me': () => Promise.reject(refusal(503, 'maintenance')) });
    await typeNewName();
    server.settings.maintenance = true;
    await press('Save');
    expect(screen.getByText('Under maintenance')).toBeOnTheScreen();

    server.settings.maintenance = false;
    await press('Retry');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half a na');
  });

  it('asks for the update when a write is refused for its version', async () => {
    const server = await open('/settings/profile', {
      'PATCH /me': () => Promise.reject(refusal(426, 'updateRequired')),
    });
    await typeNewName();
    server.settings.minVersion = '2.0.0';
    await press('Save');
    expect(server.sent('PATCH /me')[0].headers['App-Version']).toBe('1.0.0');
    expect(screen.getByText('Update required')).toBeOnTheScreen();
  });

  it('gives a form that closed without a question its typing back', async () => {
    await open('/');
    const go = async (move) => (act(move), await pass(500));
    await go(() => router.push('/settings/roles/new'));
    type('Name', 'Night shift');
    await go(() => router.back());
    await go(() => router.push('/settings/roles/new'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night shift');

    await press('Back');
    await press('Discard');
    await go(() => router.push('/settings/roles/new'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('says at sign-out that chat messages are unsent', async () => {
    await open('/more');
    act(() => setNetwork(false));
    await pass(100);
    act(() => ['One', 'Two'].forEach((text) => enqueue({ channelId: '1', text })));
    await press('Sign out');
    await pass(200);
    expect(screen.getByText(/2 chat messages have not been sent/)).toBeOnTheScreen();
  });
});

describe('a saved list', () => {
  it('can be searched offline', async () => {
    await open('/clients', CLIENTS);
    phone.isConnected = false;
    await launchApp({ url: '/clients' });
    fireEvent.changeText(screen.getByPlaceholderText(/./), 'muller lukasz');
    await pass(1000);
    expect(screen.getByText('Łukasz Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Harbour Tools')).toBeNull();
  });

  it('leaves the device when the role loses it, without being opened again', async () => {
    const server = await open('/clients', CLIENTS);
    const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(await stored()).toContain('Harbour Tools');
    server.routes['GET /me'] = { ...OWNER, role: { id: 'r', name: 'Clerk', permissions: { chat: { view: true } } } };
    await launchApp({ url: '/more' });
    expect(await stored()).not.toContain('Harbour Tools');

    phone.isConnected = false;
    await launchApp({ url: '/clients' });
    expect(screen.queryByText('Harbour Tools')).toBeNull();
  });
});
