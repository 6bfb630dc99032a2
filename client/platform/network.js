import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverAddress';

export function watchNetwork(onChange) {
  // Left alone, NetInfo asks Google whether the internet is up.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
