import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../network';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // isConnected is null while the state is unknown; a request then finds out.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
