import { type ReactNode, useState } from 'react';

import type { WorkspaceResponse } from '../../api/generated';
import ActionBar from '../../components/Common/ActionBar';
import AppText from '../../components/Common/AppText';
import Banner from '../../components/Common/Banner';
import Button from '../../components/Common/Button';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import ToggleRow from '../../components/Common/ToggleRow';
import LastAdminNotice from '../../components/Members/LastAdminNotice';
import { useDeleteAccount, useLastAdminWorkspaces } from '../../hooks/Account/useAccountDeletion';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { openWorkspace, useSessionStore } from '../../stores/sessionStore';

export default function DeleteAccountScreen(): ReactNode {
  const openWorkspaceId = useSessionStore((state) => state.workspaceId);
  const blockersQuery = useLastAdminWorkspaces();
  const deleteAccount = useDeleteAccount();
  const dialog = useDisclosure();
  const [shouldEraseMessages, setShouldEraseMessages] = useState(false);

  function renderBlocker(workspace: WorkspaceResponse): ReactNode {
    if (workspace.id === openWorkspaceId) {
      return <LastAdminNotice key={workspace.id} />;
    }
    return (
      <Banner
        key={workspace.id}
        isInset
        tone="warning"
        icon="shield-account-outline"
        title={`You’re the only admin of ${workspace.name}`}
        message="Make someone else an admin there, or delete it."
        action={{
          label: 'Open',
          accessibilityLabel: `Open ${workspace.name}`,
          onPress: () => openWorkspace(workspace),
        }}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title="Delete account" />}
      footer={
        <ActionBar>
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={blockersQuery.data?.length !== 0}
            isLoading={deleteAccount.isPending}
            onPress={dialog.open}
          />
        </ActionBar>
      }
    >
      <QueryBoundary query={blockersQuery} skeleton={<DetailSkeleton />}>
        {(workspaces) => (
          <ScrollContent>
            <AppText color="textSecondary">
              You’ll leave all your workspaces, and your name, email and photo will be erased. Your
              work stays with your teams, shown as “Former member”.
            </AppText>
            {workspaces.map(renderBlocker)}
            <RowGroup>
              <ToggleRow
                control="switch"
                title="Erase my messages too"
                subtitle="Removes their text and attachments from every conversation."
                isChecked={shouldEraseMessages}
                onChange={setShouldEraseMessages}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryBoundary>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteAccount.mutate({ shouldEraseMessages })}
        onClose={dialog.close}
      />
    </Screen>
  );
}
