import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listMembers, type MemberResponse } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';

// Records carry only user ids. Names and photos come from this one query.
const membersQuery = queryOptions({
  queryKey: ['members'],
  queryFn: ({ signal }) => fetchAllPages((params) => listMembers(params, { signal })),
  meta: { refreshOn: ['member.changed'] },
  // Every avatar observes it, so a failure must not start a request for each one that mounts.
  retryOnMount: false,
  refetchOnMount: (query) => query.state.status !== 'error',
});

/** Returns the active members in name order. */
export function useActiveMembers(): UseQueryResult<MemberResponse[]> {
  return useQuery({ ...membersQuery, select: selectActiveMembers });
}

/** Returns an active or removed member, or undefined while the list loads. */
export function useMember(userId: string | null | undefined): MemberResponse | undefined {
  const selectMember = useCallback(
    (members: MemberResponse[]) => members.find((member) => member.userId === userId),
    [userId],
  );
  return useQuery({ ...membersQuery, select: selectMember }).data;
}

/** Returns a function that gives a member's name, or an empty string while the list loads. */
export function useGetMemberName(): (userId: string | null | undefined) => string {
  const { data: members } = useQuery(membersQuery);
  return useCallback(
    (userId) => members?.find((member) => member.userId === userId)?.displayName ?? '',
    [members],
  );
}

function selectActiveMembers(members: MemberResponse[]): MemberResponse[] {
  return members
    .filter(({ status }) => status === 'active')
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
