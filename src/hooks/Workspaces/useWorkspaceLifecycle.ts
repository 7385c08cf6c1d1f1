import { useQuery } from '@tanstack/react-query';

import {
  type DeletedWorkspace,
  deleteWorkspace,
  leaveWorkspace,
  listDeletedWorkspaces,
  restoreWorkspace,
} from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { sendWithFreshSignIn } from '../../stores/reauthenticationStore';
import { openWorkspace, removeWorkspace } from '../../stores/sessionStore';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useWorkspace } from '../Common/useSession';

export function useLeaveWorkspace(): ApiMutation {
  const { id, name } = useWorkspace();
  return useApiMutation({
    mutationFn: () => leaveWorkspace(),
    successMessage: `You left ${name}`,
    onSuccess: () => removeWorkspace(id),
  });
}

export function useDeleteWorkspace(): ApiMutation {
  const { id, name } = useWorkspace();
  return useApiMutation({
    mutationFn: () => sendWithFreshSignIn(() => deleteWorkspace({ workspaceId: id })),
    successMessage: `${name} is deleted`,
    onSuccess: () => removeWorkspace(id),
  });
}

export function useDeletedWorkspaces(): DeletedWorkspace[] {
  const { data } = useQuery({
    queryKey: ['deletedWorkspaces'],
    queryFn: ({ signal }) => fetchAllPages((params) => listDeletedWorkspaces(params, { signal })),
  });
  return data ?? [];
}

export function useRestoreWorkspace(): ApiMutation<string> {
  return useApiMutation({
    mutationFn: restoreWorkspace,
    successMessage: 'Workspace restored',
    onSuccess: openWorkspace,
  });
}
