import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAccount, listWorkspaces, type WorkspaceResponse } from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { setWorkspaces, updateUser, useSessionStore } from '../../stores/sessionStore';
import { handleAccessLoss } from '../../sync/accessLoss';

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
  useEffect(() => workspaces && applyWorkspaceList(workspaces), [workspaces]);
  return query;
}

/** The list can report a removal before the socket does, and must give the same notice. */
function applyWorkspaceList(workspaces: WorkspaceResponse[]): void {
  const session = useSessionStore.getState();
  if (!workspaces.some(({ id }) => id === session.workspaceId)) {
    handleAccessLoss('workspace_not_found', session);
  }
  setWorkspaces(workspaces);
}
