import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { type ChannelResponse, markChannelRead, markThreadRead } from '../../api/generated';
import { storeReadPosition } from '../../sync/chat/channelCache';
import { useApiMutation } from '../Common/useApiMutation';
import { useIsOffline } from '../Common/useIsOffline';

/** Reports `newestNumber` as read while the conversation is in front of the user. */
export function useMarkRead(
  channel: ChannelResponse,
  threadId: string | null,
  newestNumber: number,
): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  const { mutate: markRead } = useApiMutation({
    async mutationFn(lastReadNumber: number) {
      if (threadId) {
        await markThreadRead(threadId);
      } else {
        await markChannelRead(channel.id, { lastReadNumber });
        storeReadPosition(queryClient, channel.id, lastReadNumber);
      }
    },
    // The messages stay unread, and the next visit or reconnection tries again.
    onError: () => undefined,
  });

  const shouldMarkRead =
    isScreenFocused &&
    isAppActive &&
    !isOffline &&
    newestNumber > (threadId ? 0 : channel.lastReadNumber);
  useEffect(() => {
    if (shouldMarkRead) {
      markRead(newestNumber);
    }
  }, [shouldMarkRead, newestNumber, markRead]);
}
