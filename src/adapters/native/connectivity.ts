import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';
import { createEmitter } from '../subscription';

export function createConnectivity(apiUrl: string): Connectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The default reachabilityUrl is a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both values are null until NetInfo has determined them.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
