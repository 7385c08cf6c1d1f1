import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import VerifyEmailBanner from '../../components/Account/VerifyEmailBanner';
import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import IconButton from '../../components/Common/IconButton';
import IconTile from '../../components/Common/IconTile';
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
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useCurrentUser, useWorkspace } from '../../hooks/Common/useSession';
import { usePendingInvites } from '../../hooks/Members/useInvites';
import { closeWorkspace } from '../../stores/sessionStore';
import { sortDashboardRoles } from '../../utils/figures';
import { summarizeRoles } from '../../utils/roles';

const { appVersion, privacyUrl, supportUrl } = environment;

export default function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const isLargeText = useIsLargeText();
  const inviteCount = usePendingInvites().data?.length;
  return (
    <Screen header={<TabHeader title="More" />}>
      <ScrollContent>
        <WorkspaceCard workspace={workspace}>
          {isLargeText ? (
            <IconButton
              icon="swap-horizontal"
              label="Switch workspace"
              color="accentText"
              onPress={closeWorkspace}
            />
          ) : (
            <Button
              label="Switch"
              accessibilityLabel="Switch workspace"
              variant="text"
              onPress={closeWorkspace}
            />
          )}
        </WorkspaceCard>
        <VerifyEmailBanner />
        <RowGroup title="Tools">
          <InventoryMenuRow />
          <DocumentsMenuRow />
          <ListRow
            title="Dashboard"
            subtitle={
              summarizeRoles(sortDashboardRoles(workspace.dashboardRoles)) || 'Needs a role'
            }
            leading={<IconTile icon="chart-box-outline" fill="background" />}
            hasChevron
            onPress={() => navigation.navigate('Dashboard')}
          />
        </RowGroup>
        <RowGroup title="Settings">
          <ListRow
            title="Profile"
            value={user.displayName}
            icon="account-outline"
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            title="Members and roles"
            value={inviteCount ? `${inviteCount} invited` : undefined}
            icon="account-multiple-outline"
            hasChevron
            onPress={() => navigation.navigate('Members')}
          />
          <ListRow
            title="Notifications"
            icon="bell-outline"
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            title="Workspace"
            icon="office-building-outline"
            hasChevron
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
          {workspace.isAdmin && <BillingProfileMenuRow />}
          <ListRow
            title="Account"
            icon="shield-account-outline"
            hasChevron
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        <RowGroup>
          {supportUrl && (
            <ListRow
              role="link"
              title="Help and support"
              icon="lifebuoy"
              onPress={() => Linking.openURL(supportUrl)}
            />
          )}
          {privacyUrl && (
            <ListRow
              role="link"
              title="Privacy policy"
              icon="shield-lock-outline"
              onPress={() => Linking.openURL(privacyUrl)}
            />
          )}
        </RowGroup>
        <AppText variant="caption" color="textMuted" align="center">
          Crewlane {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
