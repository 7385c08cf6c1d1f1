import { useQueryClient } from '@tanstack/react-query';

import {
  addChannelMembers,
  type ChannelFileResponse,
  type ChannelUpdate,
  listChannelFiles,
  removeChannelMember,
  setChannelMuted,
  updateChannel,
} from '../../api/generated';
import { updateCachedChannel } from '../../sync/chat/channelCache';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import { useCurrentUser } from '../Common/useSession';

export function useUpdateChannel(channelId: string): ApiMutation<ChannelUpdate> {
  return useApiMutation<ChannelUpdate>({
    mutationFn: (changes) => updateChannel(channelId, changes),
    changes: ['channel.changed'],
  });
}

export function useSetChannelMuted(channelId: string): ApiMutation<boolean> {
  const queryClient = useQueryClient();
  return useApiMutation<boolean>({
    mutationFn: (isMuted) => setChannelMuted(channelId, { isMuted }),
    onSuccess: (_, isMuted) =>
      updateCachedChannel(queryClient, channelId, (channel) => ({ ...channel, isMuted })),
  });
}

export function useAddChannelMember(channelId: string): ApiMutation<string> {
  return useApiMutation<string>({
    mutationFn: (userId) => addChannelMembers(channelId, { userIds: [userId] }),
    changes: ['channel.changed'],
  });
}

/** Returns to the channel list if the removed member is the user. */
export function useRemoveChannelMember(channelId: string): ApiMutation<string> {
  const navigation = useAppNavigation();
  const ownUserId = useCurrentUser().id;
  return useApiMutation<string>({
    mutationFn: (userId) => removeChannelMember(channelId, userId),
    changes: ['channel.changed'],
    onSuccess: (_, userId) => userId === ownUserId && navigation.popToTop(),
  });
}

export function useChannelFiles(channelId: string): PagedQuery<ChannelFileResponse> {
  return usePagedQuery({
    queryKey: ['messages', channelId, 'files'],
    fetchPage: (cursor, options) => listChannelFiles(channelId, { cursor }, options),
    meta: {
      refreshOn: ['message.created', 'message.deleted', 'channel.changed'],
      recordId: channelId,
    },
  });
}
