import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Returns the function that unsubscribes the listener. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createDeviceConnectivity(apiBaseUrl: string): Connectivity {
  return {
    subscribe(listener) {
      // NetInfo's default reachabilityUrl belongs to a third party.
      NetInfo.configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityTest: async (response) => response.ok,
      });
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
