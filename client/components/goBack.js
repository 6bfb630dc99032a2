import { router } from 'expo-router';
import { homePathOf } from '@/config/routes';
import { useSession } from '@/store/session';

// After a deep link there is nothing to go back to, so `fallback` or Home takes its place.
export function goBack(fallback) {
  if (router.canGoBack()) router.back();
  else router.replace(typeof fallback === 'string' ? fallback : homePathOf(useSession.getState().me));
}
