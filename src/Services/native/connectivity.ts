import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../device-services';

/** Reports the network link only. The app's own requests show whether the server is reachable. */
export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google address to compute `isInternetReachable`.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // An unknown state counts as connected, so that requests are still attempted.
        const isConnected = state.isConnected ?? true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
