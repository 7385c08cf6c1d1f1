import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  type CardType,
  getTicketReference,
  type MessageResponse,
  shareRecord,
} from '../../api/generated';
import { showToast } from '../../services/feedback';
import { storeMessage } from '../../sync/chat/messageCache';
import type { TicketKey } from '../../utils/ticketKeys';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';

/** Returns undefined while it loads, and for a key that names no ticket. */
export function useTicketId({ projectId, number }: TicketKey): string | undefined {
  return useQuery({
    queryKey: ['ticketReference', projectId, number],
    queryFn: ({ signal }) => getTicketReference(projectId, { number }, { signal }),
    // A ticket's number is never reused.
    staleTime: Infinity,
  }).data?.ticketId;
}

/** Posts the record's card in the channel whose id it is given. */
export function useShareRecord(
  recordType: CardType,
  recordId: string,
): ApiMutation<string, MessageResponse> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (channelId: string) =>
      shareRecord(channelId, { clientId: randomUUID(), recordType, recordId }),
    onSuccess(message, channelId) {
      storeMessage(queryClient, message);
      showToast('success', 'Shared in chat', {
        detail: 'Tap to open the conversation.',
        onPress: () => navigation.push('Channel', { channelId }),
      });
    },
  });
}
