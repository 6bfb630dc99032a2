import { isOlderVersion } from '#domain/versions.js';
import { installedVersion } from '@/platform/device';
import { useSession } from '@/store/session';
import { useStartup } from '@/store/startup';

// The screen that stands in front of the app, if any. The version comes before maintenance.
export function useGate() {
  const isSignedIn = useSession(({ me }) => Boolean(me));
  const pause = useSession(({ me, isSwitching, holdsTwoStepGate }) =>
    isSwitching ? 'switching' : me && (me.needsTwoStep || holdsTwoStepGate) && 'two-step',
  );
  return useStartup(({ settings, locked }) => {
    if (isOlderVersion(installedVersion(), settings?.minVersion)) return 'update';
    if (settings?.maintenance) return 'maintenance';
    return locked && isSignedIn ? 'unlock' : pause || null;
  });
}
