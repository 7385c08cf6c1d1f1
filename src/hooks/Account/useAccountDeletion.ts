import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type AccountDeletion,
  deleteAccount,
  getAccountDeletionBlockers,
  type WorkspaceResponse,
} from '../../api/generated';
import { sendWithFreshSignIn } from '../../stores/reauthenticationStore';
import { useSessionStore } from '../../stores/sessionStore';
import { useSignOut } from '../Auth/useSignOut';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

/** Returns the workspaces whose only admin is the user. */
export function useLastAdminWorkspaces(): UseQueryResult<WorkspaceResponse[]> {
  const workspaces = useSessionStore((state) => state.workspaces);
  return useQuery({
    queryKey: ['accountDeletionBlockers'],
    queryFn: ({ signal }) => getAccountDeletionBlockers({ signal }),
    select: ({ lastAdminWorkspaceIds }) =>
      (workspaces ?? []).filter(({ id }) => lastAdminWorkspaceIds.includes(id)),
    staleTime: 0,
    meta: { refreshOn: ['member.changed'], isPersisted: false },
  });
}

export function useDeleteAccount(): ApiMutation<AccountDeletion> {
  return useApiMutation({
    mutationFn: (deletion: AccountDeletion) => sendWithFreshSignIn(() => deleteAccount(deletion)),
    successMessage: 'Your account is deleted',
    onSuccess: useSignOut().signOut,
  });
}
