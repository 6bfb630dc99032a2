import AsyncStorage from '@react-native-async-storage/async-storage';
import { expect, it } from '@jest/globals';
import { serverUrlIn } from '@/features/auth/serverNames';
import { keepServerUrl, serverUrl } from '@/platform/serverAddress';
import { keepSignedIn, launchApp, NO_ANSWER, OWNER, pass, phone, press, screen, startStandIn, type } from './app';
import { constants } from './phone';

const [FIRST, SECOND] = ['https://first.example', 'https://second.example'];
const sentTo = (server, url) => server.requests.filter(({ baseURL }) => baseURL === `${url}/api`);
const SESSION = { accessToken: 'second-a', refreshToken: 'second-r', user: { ...OWNER, displayName: 'Other' } };

// First, as a chosen server is remembered for the rest of this file.
it('asks a build with no server of its own for one, and keeps it only if it answers', async () => {
  constants.expoConfig.extra.apiUrl = undefined;
  const server = startStandIn();
  server.routes['GET /settings'] = ({ baseURL }) => (baseURL === `${FIRST}/api` ? server.settings : '<html>');
  await launchApp();
  type('Server address', 'hotel.example');
  await press('Connect');
  expect(screen.getByText(/hotel.example did not answer/)).toBeOnTheScreen();
  type('Server address', ' First.example/documents ');
  await press('Connect');
  await pass(500);
  expect(phone.keychain.get('server.address')).toBe(FIRST);
  expect(screen.getByText('first.example')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
});

it('follows a pairing link only after a tap, and takes no token or saved answer along', async () => {
  await keepServerUrl(FIRST);
  const refuse = () => Promise.reject(NO_ANSWER);
  const server = startStandIn({ 'POST /auth/logout': refuse, 'POST /auth/login': SESSION });
  keepSignedIn();
  await launchApp();
  await pass(3000);
  await launchApp({ url: `/server?address=${encodeURIComponent(SECOND)}` });
  expect(screen.getByText(/signs you out of first.example/)).toBeOnTheScreen();
  expect([serverUrl(), sentTo(server, SECOND)]).toEqual([FIRST, []]);

  await press('Connect');
  await pass(3000);
  expect((await AsyncStorage.getAllKeys()).filter((key) => /^(account|session)/.test(key))).toEqual([]);
  expect([...phone.keychain]).toEqual([['server.address', SECOND]]);
  expect(screen.getByText('second.example')).toBeOnTheScreen();

  await launchApp();
  type('Email', OWNER.email);
  type('Password', 'correct horse');
  await press('Sign in');
  await pass(1000);
  expect(JSON.stringify(sentTo(server, SECOND))).toContain('Bearer second-a');
  expect(JSON.stringify(sentTo(server, SECOND))).not.toMatch(/Bearer a1|"r1"/);
  expect(JSON.stringify(sentTo(server, FIRST))).not.toContain('second-');
});

it('does not use tokens that another server gave', async () => {
  await keepServerUrl(SECOND);
  const server = startStandIn();
  phone.keychain.set('session.tokens', JSON.stringify({ accessToken: 'a1', refreshToken: 'r1', server: FIRST }));
  await launchApp();
  expect(JSON.stringify(server.requests)).not.toContain('Bearer');
});

it.each(['', 'first.example@second.example', 'javascript:alert(1)', 'ftp://first.example', 'fírst.example'])(
  'takes "%s" for no address',
  (text) => expect(serverUrlIn(text)).toBeNull(),
);
