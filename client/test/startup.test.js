// Runs as Android too, where the update screen holds its back button.
import { describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import {
  act,
  fireEvent,
  keepSignedIn,
  launchApp,
  NO_ANSWER,
  OWNER,
  page,
  pass,
  phone,
  press,
  refusal,
  screen,
  startStandIn,
} from './app';

const never = () => new Promise(() => {});
const unreachable = () => Promise.reject(NO_ANSWER);

describe('startup', () => {
  it('check 1: shows the maintenance message, and Retry stays there until the flag is cleared', async () => {
    const server = startStandIn();
    Object.assign(server.settings, { maintenance: true, maintenanceMessage: 'Back at noon' });
    keepSignedIn();
    await launchApp();
    expect(screen.getByText('Back at noon')).toBeOnTheScreen();

    await press('Retry');
    expect(screen.getByText('Back at noon')).toBeOnTheScreen();

    server.settings.maintenance = false;
    await press('Retry');
    expect(await screen.findByText('$1,234.00')).toBeOnTheScreen();
  });

  it('check 2: forces an update before it mentions maintenance, with no way past', async () => {
    Object.assign(startStandIn().settings, { minVersion: '1.0.1', maintenance: true });
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    keepSignedIn();
    const app = await launchApp();
    expect(screen.getByText('Update required')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);

    for (const path of ['/more', '/sign-in', '/maintenance']) act(() => router.push(path));
    expect(app.getPathname()).toBe('/update');

    await press('Open the store');
    expect(openURL).toHaveBeenCalledWith('https://store.example/app');
  });

  it('uses the saved settings when the server is unreachable', async () => {
    startStandIn().settings.minVersion = '2.0.0';
    await launchApp();
    startStandIn({ 'GET /settings': unreachable });
    await launchApp();
    expect(screen.getByText('Update required')).toBeOnTheScreen();
  });

  it('continues when the server is unreachable and nothing is saved', async () => {
    startStandIn({ 'GET /settings': unreachable });
    await launchApp();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(phone.showsSplash).toBe(false);
  });

  it('keeps the splash until the checks and the first page are both ready', async () => {
    const after = (milliseconds, body) => () => new Promise((resolve) => setTimeout(resolve, milliseconds, body));
    const server = startStandIn();
    server.routes['GET /settings'] = after(1000, server.settings);
    server.routes['GET /dashboard'] = after(1000, server.routes['GET /dashboard']);
    keepSignedIn();
    await launchApp();
    const seen = [];
    for (let step = 0; step < 25; step++)
      seen.push([(await pass(100), phone.showsSplash), Boolean(screen.queryByText('$22.00'))]);
    expect(seen).not.toContainEqual([false, false]);
    expect(seen.at(-1)).toEqual([false, true]);
  });

  it('gives up the splash when the server never answers', async () => {
    startStandIn({ 'GET /settings': never, 'GET /dashboard': never });
    keepSignedIn();
    await launchApp();
    await pass(4000);
    expect(phone.showsSplash).toBe(true);
    await pass(4100);
    expect(phone.showsSplash).toBe(false);
    expect(screen.getByText('Sample Workshop')).toBeOnTheScreen();
  });

  it('turns to the maintenance screen when a later call is refused for it', async () => {
    const server = startStandIn();
    server.routes['GET /dashboard'] = () => {
      server.settings.maintenance = true;
      throw refusal(503, 'maintenance');
    };
    keepSignedIn();
    await launchApp();
    expect(await screen.findByText('Under maintenance')).toBeOnTheScreen();
  });

  it('shows times in the phone’s zone when it does not know the workspace’s', async () => {
    const entry = { id: '1', summary: 'Client · Created', userName: 'Sample Owner', at: '2027-01-31T09:00:00Z' };
    startStandIn({
      'GET /me': { ...OWNER, workspace: { ...OWNER.workspace, timeZone: 'Europe/Newly_Named' } },
      'GET /audit-entries': page([entry]),
    });
    keepSignedIn();
    await launchApp({ url: '/settings/audit' });
    expect(screen.getByText(/Jan 31, 2027, 9:00/)).toBeOnTheScreen();
  });

  it('asks for biometrics at each start once the lock is on, also after a reinstall', async () => {
    startStandIn();
    keepSignedIn();
    Object.assign(phone, { hasBiometrics: true, isOwnersFace: true });
    await launchApp({ url: '/more' });
    fireEvent(await screen.findByLabelText('Lock with biometrics'), 'valueChange', true);
    await pass(100);

    phone.isOwnersFace = false;
    await launchApp();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.queryByText('Sample Workshop')).toBeNull();

    await AsyncStorage.clear();
    await launchApp();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();

    phone.isOwnersFace = true;
    await press('Unlock');
    expect(await screen.findByText('$22.00')).toBeOnTheScreen();
  });
});
