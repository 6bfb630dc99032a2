import { create } from 'zustand';
import { can } from '#domain/permissions.js';

// `me` is the answer of GET /me, or null when signed out. api/session.js keeps it current.
export const useSession = create(() => ({ me: null, isSwitching: false, holdsTwoStepGate: false }));

// A screen can render once more while it is being closed by a sign-out, and must not meet null then.
let lastMe = null;
useSession.subscribe(({ me }) => (lastMe = me ?? lastMe));

export const useMe = () => useSession(({ me }) => me ?? lastMe);

export function useCan() {
  const me = useMe();
  return (area, action = 'view') => can(me, area, action);
}
