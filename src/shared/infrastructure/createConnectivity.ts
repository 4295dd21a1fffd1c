import NetInfo from '@react-native-community/netinfo';
import { REQUEST_ID_HEADER } from '../api/HttpClient';
import type { Connectivity } from '../ports';

export function createConnectivity(apiUrl: string): Connectivity {
  // Android reports reachability itself. On iOS the library polls a URL, by default one of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok && response.headers.has(REQUEST_ID_HEADER),
  });

  return {
    onChange(listener) {
      let lastReportedValue: boolean | 'none' = 'none';
      return NetInfo.addEventListener(state => {
        // Either field is null while it is unknown.
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        // The library also emits when only a detail changes, such as the cellular generation.
        if (isConnected !== lastReportedValue) {
          lastReportedValue = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
