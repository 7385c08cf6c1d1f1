import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useToggleReaction } from './useMessageMutations';
import type { FileAssetResponse, MessageResponse } from '../../api/generated';
import { playHaptic } from '../../services/feedback';
import { getMessageKey } from '../../sync/chat/queries';
import type { MessageHandlers } from '../../types/chat';
import { useAppNavigation } from '../Common/useAppNavigation';

export type MessageOverlay =
  | { type: 'actions' | 'emoji' | 'reactions' | 'delete'; message: MessageResponse }
  | { type: 'image'; file: FileAssetResponse }
  | null;

export interface MessageInteraction {
  handlers: MessageHandlers;
  overlay: MessageOverlay;
  setOverlay: (overlay: MessageOverlay) => void;
}

/** What pressing a message does, and the one sheet or viewer that is open as a result. */
export function useMessageHandlers(): MessageInteraction {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const toggleReaction = useToggleReaction();
  const [overlay, setOverlay] = useState<MessageOverlay>(null);

  const handlers = useMemo<MessageHandlers>(
    () => ({
      toggleReaction,
      openActions(message) {
        playHaptic('longPress');
        setOverlay({ type: 'actions', message });
      },
      openEmojiPicker: (message) => setOverlay({ type: 'emoji', message }),
      openImage: (file) => setOverlay({ type: 'image', file }),
      openReactionList: (message) => setOverlay({ type: 'reactions', message }),
      openThread(message) {
        // The thread then shows its first message without waiting for a request.
        queryClient.setQueryData(getMessageKey(message.channelId, message.id), message, {
          updatedAt: 0,
        });
        navigation.navigate('Thread', { channelId: message.channelId, threadId: message.id });
      },
    }),
    [navigation, queryClient, toggleReaction],
  );
  return { handlers, overlay, setOverlay };
}
