import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  addReaction,
  deleteMessage,
  type MessageResponse,
  removeReaction,
  updateMessage,
} from '../../api/generated';
import { playHaptic } from '../../services/feedback';
import { storeMessage } from '../../sync/chat/messageCache';
import { refreshQueries } from '../../sync/queryClient';
import { hasReacted, toggleReaction } from '../../utils/reactions';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useCurrentUser } from '../Common/useSession';
import { useShowError } from '../Common/useShowError';

export function useEditMessage(messageId: string): ApiMutation<string, MessageResponse> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body: string) => updateMessage(messageId, { body }),
    onSuccess: (message) => storeMessage(queryClient, message),
  });
}

export function useDeleteMessage(): ApiMutation<string, MessageResponse> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (messageId: string) => deleteMessage(messageId),
    changes: ['message.deleted'],
    onSuccess: (message) => storeMessage(queryClient, message),
  });
}

/** Shows the change at once, and takes it back if the server refuses. */
export function useToggleReaction(): (message: MessageResponse, emoji: string) => void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const showError = useShowError();
  const { mutate } = useMutation({
    // One at a time, so that two quick taps reach the server in order.
    scope: { id: 'reactions' },
    mutationFn: ({ message, emoji }: { message: MessageResponse; emoji: string }) =>
      hasReacted(message, emoji, userId)
        ? removeReaction(message.id, { emoji })
        : addReaction(message.id, { emoji }),
    onSuccess: (message) => storeMessage(queryClient, message),
    onError(error, { message }) {
      showError(error);
      storeMessage(queryClient, message);
      void refreshQueries(queryClient, [{ type: 'channel.changed', recordId: message.channelId }]);
    },
  });
  return useCallback(
    (message, emoji) => {
      playHaptic('selection');
      storeMessage(queryClient, toggleReaction(message, emoji, userId));
      mutate({ message, emoji });
    },
    [queryClient, userId, mutate],
  );
}
