import type { ReactNode } from 'react';

import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import ListRow from '../../components/Common/ListRow';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import TabHeader from '../../components/Common/TabHeader';
import DocumentsMenuRow from '../../components/Documents/DocumentsMenuRow';
import InventoryMenuRow from '../../components/Inventory/InventoryMenuRow';
import BillingProfileMenuRow from '../../components/Sales/BillingProfileMenuRow';
import WorkspaceCard from '../../components/Workspaces/WorkspaceCard';
import { environment } from '../../config/environment';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspace } from '../../hooks/Common/useSession';
import { closeWorkspace } from '../../stores/sessionStore';

export default function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <WorkspaceCard workspace={workspace}>
          <Button
            label="Switch"
            accessibilityLabel="Switch workspace"
            variant="text"
            onPress={closeWorkspace}
          />
        </WorkspaceCard>
        <RowGroup title="Tools">
          <InventoryMenuRow />
          <DocumentsMenuRow />
        </RowGroup>
        <RowGroup title="Settings">
          <ListRow
            title="Members and roles"
            icon="account-multiple-outline"
            hasChevron
            onPress={() => navigation.navigate('Members')}
          />
          {workspace.isAdmin && <BillingProfileMenuRow />}
        </RowGroup>
        <AppText variant="caption" color="textMuted" align="center">
          Crewlane {environment.appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
