import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/shared/platform/Platform';

let probed: string | null = null;

export const network: NetworkMonitor = {
  watch(serverUrl, onChange) {
    // Left alone, NetInfo probes a Google address. Configuring it drops every listener, so that is done once for each address.
    if (probed !== serverUrl)
      NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityMethod: 'GET',
        reachabilityTest: async response => response.ok,
        useNativeReachability: false,
      });
    probed = serverUrl;

    let connected = true;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const now = isConnected !== false && isInternetReachable !== false;
      if (now !== connected) onChange((connected = now));
    });
  },
};
