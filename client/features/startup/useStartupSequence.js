import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { loadFonts } from '@/platform/fonts';
import { hideSplash, holdSplash } from '@/platform/page';
import { useIsRestAwaited } from '@/platform/rest';
import { useStartup } from '@/store/startup';
import { lockIfWanted, lockOnLeaving } from '../lock/lock';
import { CHECKS_TIMEOUT, loadSettings, recheckSettings, restoreSession, waitAtMost, watchConnection } from './queries';

const FIRST_PAGE_TIMEOUT = 4000;
// Lets a redirect settle, and the page it leads to ask for its data.
const SETTLING = 30;
const FIRST_LOADS = { predicate: ({ state, queryKey }) => state.data === undefined && queryKey[0] !== 'session' };

holdSplash();

async function runStartupChecks() {
  const checks = Promise.allSettled([loadSettings(), restoreSession().finally(lockIfWanted), loadFonts()]);
  await waitAtMost(CHECKS_TIMEOUT, checks);
  useStartup.setState({ checked: true });
}

export function useStartupChecks() {
  useEffect(() => {
    const stopWatching = watchConnection();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheckSettings();
      lockOnLeaving(state);
    });
    runStartupChecks();
    return () => {
      stopWatching();
      appState?.remove();
    };
  }, []);
  return useStartup(({ checked }) => checked);
}

// Mounted with the first page, once the checks are done. The splash goes when that page has its data, or time is up.
export function SplashUntilLoaded() {
  const [firstLoads, isRestAwaited] = [useIsFetching(FIRST_LOADS), useIsRestAwaited()];
  const isLoading = firstLoads > 0 || isRestAwaited;
  useEffect(() => {
    const timer = setTimeout(finishStartup, FIRST_PAGE_TIMEOUT);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    const timer = isLoading ? undefined : setTimeout(finishStartup, SETTLING);
    return () => clearTimeout(timer);
  }, [isLoading]);
  return null;
}

function finishStartup() {
  useStartup.setState({ started: true });
  hideSplash();
}
