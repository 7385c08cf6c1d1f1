import type { ReactNode } from 'react';

import {
  useDeletedWorkspaces,
  useRestoreWorkspace,
} from '../../hooks/Workspaces/useWorkspaceLifecycle';
import { formatShortDate } from '../../utils/dates';
import Button from '../Common/Button';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';

export default function DeletedWorkspaceList(): ReactNode {
  const workspaces = useDeletedWorkspaces();
  const restoreWorkspace = useRestoreWorkspace();
  if (workspaces.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Recently deleted">
      {workspaces.map(({ id, name, purgeAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={`Kept until ${formatShortDate(purgeAt)}`}
          trailing={
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${name}`}
              variant="secondary"
              isCompact
              isLoading={restoreWorkspace.isPending && restoreWorkspace.variables === id}
              onPress={() => restoreWorkspace.mutate(id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
