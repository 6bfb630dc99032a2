import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { serverUrl } from '@/platform/serverAddress';
import { useConnection } from '@/store/connection';
import { apiUrl, reactions, transport } from './http';
import { finishSignOut } from './lateSignOut';

const PROBE_EVERY = 3000;

function setOnline(online) {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
  if (online) finishSignOut().catch(() => {});
}

// Online means that our server answers: a phone can have a network and still not reach it.
export function watchConnection() {
  let hasNetwork = true;
  let isWatching = true;
  let timer;

  async function probe() {
    const answers =
      !serverUrl() ||
      (await transport
        .get('/health', { baseURL: apiUrl(), timeout: 5000, validateStatus: null })
        .then(Boolean, () => false));
    if (!isWatching) return;
    setOnline(answers);
    clearTimeout(timer);
    if (!answers && hasNetwork) timer = setTimeout(probe, PROBE_EVERY);
  }

  onlineManager.setEventListener(() => {});
  reactions.noAnswer = () => hasNetwork && probe();
  const stopWatching = watchNetwork((connected) => {
    hasNetwork = connected;
    setOnline(connected);
  });
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    isWatching = false;
    clearTimeout(timer);
    stopWatching();
    appState?.remove();
  };
}
