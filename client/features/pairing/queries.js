import { useRecord } from '@/api';
import { changeServer } from '@/api/changeServer';
import { storage } from '@/platform/storage';
import { SAVED_SETTINGS, useStartup } from '@/store/startup';

export { signOut } from '@/api';
export { settingsAt } from '@/api/changeServer';

export const usePairing = () => useRecord('/pairing', {}, { save: false });

export async function moveTo(url, settings) {
  await changeServer(url);
  await storage.write(SAVED_SETTINGS, settings);
  // A link that waits, such as an invitation, belongs to the old server.
  useStartup.setState({ settings, pendingLink: null, locked: false });
}
