import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '../services/networkService';

/** Counts an unknown state as online, so that tasks do not wait for ever. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkService(): NetworkService {
  // The reachability check would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    onOnlineChange(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isOnline = isConnected(state);
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
