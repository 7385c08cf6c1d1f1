import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccount, listWorkspaces } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { setWorkspaces, updateUser } from '../../stores/sessionStore';

/** Keeps the user and the workspace list in the session store current. */
export function useAccountRefresh(): UseQueryResult<unknown> {
  const query = useQuery({
    queryKey: ['account'],
    queryFn: ({ signal }) =>
      Promise.all([
        getAccount({ signal }),
        fetchAllPages((params) => listWorkspaces(params, { signal })),
      ]),
    meta: { refreshOn: ['workspace.changed', 'member.changed'], isPersisted: false },
  });
  const [user, workspaces] = query.data ?? [];
  useEffect(() => user && updateUser(user), [user]);
  useEffect(() => workspaces && setWorkspaces(workspaces), [workspaces]);
  return query;
}
