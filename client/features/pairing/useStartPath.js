import { homePathOf } from '@/config/routes';
import { useGate } from '@/features/startup/useGate';
import { useSession } from '@/store/session';

// This screen is open to everyone, and the router ignores a way out that a guard refuses.
export function useStartPath() {
  const [gate, home] = [useGate(), useSession(({ me }) => homePathOf(me))];
  return gate ? `/${gate}` : home;
}
