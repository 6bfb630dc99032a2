import { i18n } from '@/config/i18n';
import { confirmIdentity } from '@/platform/biometrics';
import { accountStorage } from '@/store';
import { useStartup } from '@/store/startup';

const WANTS_LOCK = 'wantsLock';

export const wantsLock = () => Boolean(accountStorage.get(WANTS_LOCK));

export const lockIfWanted = () => useStartup.setState({ locked: wantsLock() });

export async function unlock() {
  if (await confirmIdentity(i18n.t('startup:unlock.action'))) useStartup.setState({ locked: false });
}

export async function setWantsLock(isWanted) {
  if (await confirmIdentity(i18n.t('startup:unlock.setting'))) accountStorage.set(WANTS_LOCK, isWanted);
}
