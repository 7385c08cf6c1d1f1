import { useIsBlocked } from './useBlocks';
import type { ChannelResponse } from '../../api/generated';
import { getCounterpartId } from '../../utils/channels';
import { useMember } from '../Common/useMembers';
import { useCurrentUser } from '../Common/useSession';

export type ReadOnlyReason = 'archived' | 'counterpartRemoved' | 'counterpartBlocked';

/** Returns why the user cannot write, react or call in `channel`, or null if they can. */
export function useReadOnlyReason(channel: ChannelResponse): ReadOnlyReason | null {
  const counterpartId = getCounterpartId(channel, useCurrentUser().id);
  const counterpart = useMember(counterpartId);
  const isBlocked = useIsBlocked(counterpartId);
  if (channel.isArchived) {
    return 'archived';
  }
  if (counterpart?.status === 'removed') {
    return 'counterpartRemoved';
  }
  return isBlocked ? 'counterpartBlocked' : null;
}
