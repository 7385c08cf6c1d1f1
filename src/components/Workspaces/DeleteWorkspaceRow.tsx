import type { ReactNode } from 'react';

import { useWorkspace } from '../../hooks/Common/useSession';
import { useDeleteWorkspace } from '../../hooks/Workspaces/useWorkspaceLifecycle';
import DestructiveRow from '../Common/DestructiveRow';

export default function DeleteWorkspaceRow(): ReactNode {
  const { name } = useWorkspace();
  const deleteWorkspace = useDeleteWorkspace();
  return (
    <DestructiveRow
      label="Delete workspace"
      icon="trash-can-outline"
      title={`Delete ${name}?`}
      message="It closes for everyone now. Any admin can restore it for 30 days; then all its data is erased."
      confirmLabel="Delete"
      onConfirm={deleteWorkspace.mutate}
    />
  );
}
