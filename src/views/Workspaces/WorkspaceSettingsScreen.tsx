import type { ReactNode } from 'react';

import DestructiveRow from '../../components/Common/DestructiveRow';
import PropertyRow from '../../components/Common/PropertyRow';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import LastAdminNotice from '../../components/Members/LastAdminNotice';
import DeleteWorkspaceRow from '../../components/Workspaces/DeleteWorkspaceRow';
import { useWorkspace } from '../../hooks/Common/useSession';
import { useIsLastAdmin } from '../../hooks/Members/useMemberRights';
import { useLeaveWorkspace } from '../../hooks/Workspaces/useWorkspaceLifecycle';
import type { ScreenProps } from '../../types/routes';

export default function WorkspaceSettingsScreen({
  navigation,
}: ScreenProps<'WorkspaceSettings'>): ReactNode {
  const workspace = useWorkspace();
  const isLastAdmin = useIsLastAdmin();
  const leaveWorkspace = useLeaveWorkspace();
  const handleEdit = workspace.isAdmin ? () => navigation.navigate('EditWorkspace') : undefined;
  return (
    <Screen header={<StackHeader title="Workspace" />}>
      <ScrollContent>
        <RowGroup footnote={workspace.isAdmin ? undefined : 'Only admins can change these.'}>
          <PropertyRow label="Name" value={workspace.name} onPress={handleEdit} />
          <PropertyRow label="Currency" value={workspace.currency} onPress={handleEdit} />
          <PropertyRow
            label="Time zone"
            value={workspace.timeZone.replaceAll('_', ' ')}
            onPress={handleEdit}
          />
        </RowGroup>
        {isLastAdmin ? (
          <LastAdminNotice />
        ) : (
          <RowGroup>
            <DestructiveRow
              label="Leave workspace"
              icon="exit-to-app"
              title={`Leave ${workspace.name}?`}
              message="You’ll need a new invite to come back."
              confirmLabel="Leave"
              onConfirm={leaveWorkspace.mutate}
            />
            {workspace.isAdmin && <DeleteWorkspaceRow />}
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
