import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { watchIncomingLinks } from '@/platform/links';
import { useStartup } from '@/store/startup';

const LEADS_NOWHERE =
  /^\/(server|sign-in|sign-up|forgot-password|reset-password|welcome|update|maintenance|unlock|switching|two-step)?(\?|$)/;

// The router drops a link that a guard refuses. This keeps it, and follows it once the app is open.
export function usePendingLink({ checked, isOpen, isJoining }) {
  const pendingLink = useStartup((state) => state.pendingLink);
  const wasClosed = useRef(false);
  const wasJoining = useRef(false);

  useEffect(
    () => watchIncomingLinks((path) => LEADS_NOWHERE.test(path) || useStartup.setState({ pendingLink: path })),
    [],
  );

  useEffect(() => {
    if (!checked) return;
    if (isOpen && pendingLink) {
      useStartup.setState({ pendingLink: null });
      const isInvitation = pendingLink.startsWith('/join');
      if (isInvitation && !wasJoining.current)
        setTimeout(() => router.push(pendingLink.replace('/join', '/workspaces/add')));
      if (!isInvitation && wasClosed.current) setTimeout(() => router.push(pendingLink));
    }
    wasClosed.current = !isOpen;
    wasJoining.current = isJoining;
  }, [checked, isOpen, isJoining, pendingLink]);
}
