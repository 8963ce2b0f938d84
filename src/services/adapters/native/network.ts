import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

// By default, NetInfo on iOS polls a Google host. `configure` removes existing listeners, so it
// runs once, before the first subscription.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  // Without the probe, `isInternetReachable` is false on iOS; `isConnected` is null while unknown.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
