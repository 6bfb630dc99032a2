import { useEffect, useEffectEvent } from 'react';
import { getPushToken, onPushOpened, stopPushes } from '@/platform/push';
import { useMe, useOnline } from '@/store';
import { beforeSignOut, useRegisterPushToken } from './queries';
import { useOpenNotification } from './useOpenNotification';

export function Push() {
  const [userId, online, register] = [useMe()?.id, useOnline(), useRegisterPushToken()];
  const open = useEffectEvent(useOpenNotification());
  const registerPhone = useEffectEvent(async () => {
    const token = await getPushToken();
    if (token) await register.run(token);
  });

  // A failure is tried again at the next start or reconnect. The list in the app works meanwhile.
  useEffect(() => void (online && userId && registerPhone().catch(() => {})), [online, userId]);
  useEffect(() => onPushOpened((data) => open(data ?? {})), []);
  useEffect(() => beforeSignOut(() => (online ? null : stopPushes())), [online]);
  return null;
}
