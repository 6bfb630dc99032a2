import { beforeEach, expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { keepSignedIn, launchApp, NO_ANSWER, page, pass, press, screen, startStandIn } from '@/test/app';
import { OWNER } from './standIn';
import { constants, phone, setNetwork } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async () => {},
  requestPermissionsAsync: async () => ({ granted: true }),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[sample]' }),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const tapOn = (link, workspaceId) => ({
  notification: { request: { content: { data: { id: 'n1', link, workspaceId } } } },
});
const NEWS = { id: 'n1', title: 'Sample news', body: '', createdAt: '2027-01-05T10:00:00.000Z' };

let standIn;
beforeEach(() => {
  constants.expoConfig.extra.eas = { projectId: 'sample' };
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  standIn = startStandIn({
    'PUT /push-token': {},
    'POST /auth/logout': {},
    'GET /notifications': page([NEWS]),
    'POST /notifications/n1/read': NEWS,
  });
  keepSignedIn();
});

it('registers the phone, and a tapped push opens its record and marks it read', async () => {
  await launchApp();
  expect(standIn.sent('PUT /push-token')).toMatchObject([{ body: { token: 'ExponentPushToken[sample]' } }]);
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn('/notifications')));
  await pass(1000);
  expect(screen.getByText('Sample news')).toBeOnTheScreen();
  expect(standIn.sent('POST /notifications/n1/read')).toHaveLength(1);
});

it('opens the record of the push that started the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/notifications'));
  await launchApp();
  await pass(1000);
  expect(screen.getByText('Sample news')).toBeOnTheScreen();
});

it("switches to another firm's push, and reads its record there", async () => {
  const there = { ...OWNER, id: 'user-2', workspace: { ...OWNER.workspace, id: 'w-2' } };
  standIn.routes['POST /me/workspace'] = () => (standIn.routes['GET /me'] = there);
  await launchApp();
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap(tapOn('/notifications', 'w-2')));
  for (let step = 0; step < 5; step += 1) await pass(200);
  expect(screen.getByText('Sample news')).toBeOnTheScreen();
  const calls = [...standIn.sent('POST /notifications/n1/read'), ...standIn.sent('GET /notifications').slice(-1)];
  expect(calls.map(({ headers }) => headers['Workspace-Id'])).toEqual(['w-2', 'w-2']);
});

it('stops the pushes of a phone that signs out offline, and tells the server once it can', async () => {
  await launchApp({ url: '/more' });
  standIn.routes['POST /auth/logout'] = () => Promise.reject(NO_ANSWER);
  await act(async () => setNetwork(false));
  await press('Sign out');
  await pass(200);
  await press('Sign out');
  await pass(2500);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect([...phone.keychain.keys()]).toEqual(['session.toSignOut']);

  standIn.routes['POST /auth/logout'] = {};
  await act(async () => setNetwork(true));
  await pass(200);
  expect(standIn.sent('POST /auth/logout').at(-1).body).toEqual({ refreshToken: 'r1' });
  expect(phone.keychain.size).toBe(0);
});

it('shows a push that arrives while the app is in front', async () => {
  await launchApp();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
