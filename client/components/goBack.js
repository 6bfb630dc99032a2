import { router } from 'expo-router';
import { homePathOf } from '@/config/routes';
import { useSession } from '@/store/session';
import { closeRecordPane } from './recordPane';

// After a deep link there is nothing to go back to, so `fallback` or Home takes its place.
export function goBack(fallback) {
  if (closeRecordPane()) return;
  if (router.canGoBack()) router.back();
  else router.replace(typeof fallback === 'string' ? fallback : homePathOf(useSession.getState().me));
}
