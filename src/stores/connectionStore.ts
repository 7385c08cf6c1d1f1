import { create } from 'zustand';

interface ConnectionState {
  isDeviceConnected: boolean;
  /** The outcome of the latest request or socket frame. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceConnected: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceConnected || !state.isServerReachable;
}

export function setDeviceConnected(isDeviceConnected: boolean): void {
  // A failure on the previous network says nothing about the new one.
  useConnectionStore.setState({ isDeviceConnected, isServerReachable: true });
}

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectionStore.getState().isServerReachable !== isServerReachable) {
    useConnectionStore.setState({ isServerReachable });
  }
}

/** Calls `listener` each time the app comes back online. Returns a function that unsubscribes. */
export function addReconnectListener(listener: () => void): () => void {
  return useConnectionStore.subscribe((state, previousState) => {
    if (selectIsOffline(previousState) && !selectIsOffline(state)) {
      listener();
    }
  });
}
