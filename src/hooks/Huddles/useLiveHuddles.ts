import { useQuery } from '@tanstack/react-query';

import type { HuddleResponse } from '../../api/generated';
import { selectActiveChannelId, useHuddleStore } from '../../stores/huddleStore';
import { liveHuddlesQuery } from '../../sync/huddles/queries';

export function useLiveHuddles(): HuddleResponse[] | undefined {
  return useQuery(liveHuddlesQuery).data;
}

export function useLiveHuddle(channelId: string | null | undefined): HuddleResponse | undefined {
  return useLiveHuddles()?.find((huddle) => huddle.channelId === channelId);
}

export function useIsInHuddle(channelId: string): boolean {
  return useHuddleStore(selectActiveChannelId) === channelId;
}
