import { selectIsOffline, useConnectionStore } from '../../stores/connectionStore';

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
