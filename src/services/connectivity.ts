import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  addListener(listener: (isConnected: boolean) => void): () => void;
}

export const nativeConnectivity: Connectivity = {
  addListener(listener) {
    // On iOS NetInfo would probe a Google address. Our own requests already show reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // Null means unknown, which must not block requests.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
