import NetInfo from '@react-native-community/netinfo';

/** `reachabilityUrl` must answer a HEAD request with status 204. */
export const createConnectivity = reachabilityUrl => {
  NetInfo.configure({
    reachabilityUrl,
    reachabilityTest: async response => response.status === 204,
    // Android's native check tests the internet, not reachabilityUrl.
    useNativeReachability: false,
  });

  return {
    /**
     * Calls `listener(isOnline)` with the current state and on each change.
     * An undetermined state counts as online. Returns the unsubscribe function.
     */
    subscribe(listener) {
      let wasOnline;
      return NetInfo.addEventListener(state => {
        const isOnline =
          state.isConnected !== false && state.isInternetReachable !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
};
