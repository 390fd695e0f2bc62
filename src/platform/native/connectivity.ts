import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a third-party host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
