import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../types/device/system';

/** An unknown state counts as online, so that the request itself decides. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // By default, NetInfo polls a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: () => NetInfo.refresh().then(hasConnection),
    onChange(listener) {
      // NetInfo also reports the initial state and changes of network type.
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const isOnline = hasConnection(state);
        if (wasOnline === !isOnline) {
          listener(isOnline);
        }
        wasOnline = isOnline;
      });
    },
  };
}
