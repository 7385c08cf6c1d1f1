import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { type ChannelResponse, getChannel, type MemberResponse } from '../../api/generated';
import { channelsQuery } from '../../sync/chat/queries';
import { formatChannelLabel } from '../../utils/channels';
import { useActiveMembers, useGetMemberName } from '../Common/useMembers';
import { useCurrentUser } from '../Common/useSession';

export type ChannelQuery = Pick<UseQueryResult<ChannelResponse>, 'data' | 'error' | 'refetch'>;

export function useChannels(): UseQueryResult<ChannelResponse[]> {
  return useQuery(channelsQuery);
}

/** Reads the channel from the list, and asks the server only about one that is not listed. */
export function useChannel(channelId: string): ChannelQuery {
  const listedChannel = useListedChannel(channelId);
  const { data, error, refetch } = useQuery({
    queryKey: ['channel', channelId],
    queryFn: ({ signal }) => getChannel(channelId, { signal }),
    enabled: !listedChannel,
    gcTime: 0,
    meta: { refreshOn: ['channel.changed'], recordId: channelId, isPersisted: false },
  });
  return listedChannel ? { data: listedChannel, error: null, refetch } : { data, error, refetch };
}

/** Returns a function that gives "#sales", or the people of a direct conversation. */
export function useGetChannelLabel(): (channel: ChannelResponse) => string {
  const userId = useCurrentUser().id;
  const getMemberName = useGetMemberName();
  return useCallback(
    (channel) => formatChannelLabel(channel, userId, getMemberName),
    [userId, getMemberName],
  );
}

/** Returns undefined for a channel that the user cannot read. */
export function useChannelLabel(channelId: string | null | undefined): string | undefined {
  const channel = useListedChannel(channelId);
  const getChannelLabel = useGetChannelLabel();
  return channel && getChannelLabel(channel);
}

/** Returns the active members who can read `channel`, in name order. */
export function useChannelMembers({ isPrivate, memberIds }: ChannelResponse): MemberResponse[] {
  const members = useActiveMembers().data;
  return useMemo(
    () => (members ?? []).filter(({ userId }) => !isPrivate || memberIds.includes(userId)),
    [members, isPrivate, memberIds],
  );
}

function useListedChannel(channelId: string | null | undefined): ChannelResponse | undefined {
  const selectChannel = useCallback(
    (channels: ChannelResponse[]) => channels.find(({ id }) => id === channelId),
    [channelId],
  );
  return useQuery({ ...channelsQuery, select: selectChannel }).data;
}
