import { useQuery } from '@tanstack/react-query';

import { blockMember, listBlocks, unblockMember } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

/** Whether the user has blocked direct messages from `userId`. */
export function useIsBlocked(userId: string | undefined): boolean {
  const { data: blocks = [] } = useQuery({
    queryKey: ['blocks'],
    queryFn: ({ signal }) => fetchAllPages((params) => listBlocks(params, { signal })),
    enabled: userId !== undefined,
    meta: { refreshOn: ['member.changed'] },
  });
  return blocks.some(({ blockedUserId }) => blockedUserId === userId);
}

export function useSetBlocked(userId: string): ApiMutation<boolean> {
  return useApiMutation<boolean>({
    mutationFn: (isBlocked) => (isBlocked ? blockMember(userId) : unblockMember(userId)),
    changes: ['member.changed'],
  });
}
