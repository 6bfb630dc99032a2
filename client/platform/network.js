import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './serverAddress';

export function watchNetwork(onChange) {
  // Left alone, NetInfo asks Google whether the internet is up.
  NetInfo.configure({ reachabilityUrl: `${serverUrl()}/api/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
