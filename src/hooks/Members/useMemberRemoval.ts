import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOpenWork, type MemberResponse, type OpenWork, removeMember } from '../../api/generated';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

const WORK_CHANGES = ['ticket.changed', 'lead.changed', 'deal.changed', 'meeting.changed'] as const;

export function useOpenWork(userId: string): UseQueryResult<OpenWork> {
  return useQuery({
    queryKey: ['openWork', userId],
    queryFn: ({ signal }) => getOpenWork(userId, { signal }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Takes the successor's id, or null to leave the work where it is. */
export function useRemoveMember({
  userId,
  displayName,
}: MemberResponse): ApiMutation<string | null> {
  return useApiMutation({
    mutationFn: (successorId: string | null) => removeMember(userId, { successorId }),
    changes: ['member.changed', ...WORK_CHANGES],
    successMessage: `${displayName} was removed`,
  });
}
