import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { watchIncomingLinks } from '@/platform/links';
import { useStartup } from '@/store/startup';

const LEADS_NOWHERE = /^\/(sign-in|sign-up|forgot-password|reset-password|welcome|update|maintenance|unlock)?(\?|$)/;
const INVITATION = /^\/join\?(?:.*&)?code=([\w-]+)/;

export const useInviteCode = () => useStartup(({ pendingLink }) => INVITATION.exec(pendingLink)?.[1]);

// The router drops a link that a guard refuses. This keeps it, and follows it once the app is open.
export function usePendingLink({ checked, isOpen }) {
  const pendingLink = useStartup((state) => state.pendingLink);
  const wasClosed = useRef(false);

  useEffect(
    () => watchIncomingLinks((path) => LEADS_NOWHERE.test(path) || useStartup.setState({ pendingLink: path })),
    [],
  );

  useEffect(() => {
    if (!checked) return;
    if (isOpen && pendingLink) {
      useStartup.setState({ pendingLink: null });
      if (wasClosed.current && !pendingLink.startsWith('/join')) setTimeout(() => router.push(pendingLink));
    }
    wasClosed.current = !isOpen;
  }, [checked, isOpen, pendingLink]);
}
