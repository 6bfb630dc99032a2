import { reactions, request } from '@/api/http';
import { resumeSession } from '@/api/session';
import { storage } from '@/platform/storage';
import { SAVED_SETTINGS, useStartup } from '@/store/startup';

export { queryClient, refreshAll } from '@/api';
export { watchConnection } from '@/api/connection';
export { restoreSession, useCurrentMe } from '@/api/session';
export { useLiveUpdates } from '@/api/socket';
export { waitAtMost } from '@/api/waitAtMost';

export const CHECKS_TIMEOUT = 4000;

export async function fetchSettings() {
  const settings = await request({ url: '/settings', anonymous: true, timeout: CHECKS_TIMEOUT });
  // A hotel's sign-in page also answers 200, and must not replace what is known.
  if (typeof settings?.maintenance !== 'boolean') return;
  if (useStartup.getState().checked && !settings.maintenance) await resumeSession();
  useStartup.setState({ settings });
  await storage.write(SAVED_SETTINGS, settings);
}

export const recheckSettings = () => fetchSettings().catch(() => {});
reactions.settingsChanged = recheckSettings;

// The saved settings apply first, so they are what remains when the server is slow or away.
export async function loadSettings() {
  useStartup.setState({ settings: await storage.read(SAVED_SETTINGS) });
  await fetchSettings();
}
