import { AppState } from 'react-native';
import { i18n } from '@/config/i18n';
import { confirmIdentity } from '@/platform/biometrics';
import { takeErrand } from '@/platform/errands';
import { useStartup } from '@/store/startup';
import { tokens } from './queries';

export const wantsLock = () => Boolean(tokens.get()?.wantsLock);

export const lockIfWanted = () => useStartup.setState({ locked: wantsLock() });

const LONGEST_ERRAND = 120_000;
let errandSince = null;

// Leaving the app locks it. Fetching or sharing a file does not, unless it takes long.
export function lockOnLeaving(state) {
  if (state === 'background' && takeErrand()) errandSince = Date.now();
  else if (state === 'background' || (errandSince && Date.now() - errandSince > LONGEST_ERRAND)) lockIfWanted();
  if (state === 'active') errandSince = null;
}

export async function unlock() {
  if (await confirmIdentity(i18n.t('startup:unlock.action'))) useStartup.setState({ locked: false });
}

// Only once: the system's prompt itself takes the app from the front, and declining it must not bring it back.
export function unlockWhenInFront() {
  if (AppState.currentState !== 'background') return void unlock();
  const listener = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    listener.remove();
    unlock();
  });
  return () => listener.remove();
}

export async function setWantsLock(isWanted) {
  if (await confirmIdentity(i18n.t('startup:unlock.setting'))) await tokens.setWantsLock(isWanted);
}
