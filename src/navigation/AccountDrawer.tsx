import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SignOutDialog from '../components/Auth/SignOutDialog';
import AppText from '../components/Common/AppText';
import Avatar from '../components/Common/Avatar';
import Divider from '../components/Common/Divider';
import Icon from '../components/Common/Icon';
import ListRow from '../components/Common/ListRow';
import SectionHeader from '../components/Common/SectionHeader';
import WorkspaceUnreadBadge from '../components/Notifications/WorkspaceUnreadBadge';
import { colors, layout, spacing } from '../config/theme';
import { useDisclosure } from '../hooks/Common/useDisclosure';
import { useCurrentUser, useWorkspace } from '../hooks/Common/useSession';
import { closeWorkspace, openWorkspace, useSessionStore } from '../stores/sessionStore';
import type { IconName } from '../types/icons';
import type { AppRoutes } from '../types/routes';
import { formatRoles } from '../utils/roles';

const SETTINGS_ROWS: { screen: keyof AppRoutes; title: string; icon: IconName }[] = [
  { screen: 'Profile', title: 'Profile', icon: 'account-outline' },
  { screen: 'NotificationSettings', title: 'Notifications', icon: 'bell-outline' },
  { screen: 'Account', title: 'Account', icon: 'shield-account-outline' },
];

export default function AccountDrawer({ navigation }: DrawerContentComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const user = useCurrentUser();
  const currentWorkspaceId = useWorkspace().id;
  const workspaces = useSessionStore((state) => state.workspaces);
  const signOutDialog = useDisclosure();

  function handleOpenScreen(screen: string): void {
    navigation.closeDrawer();
    navigation.navigate('Workspace', { screen });
  }

  return (
    <View aria-hidden={!isOpen} style={layout.fill}>
      <View style={[styles.profile, { paddingTop: insets.top + spacing.lg }]}>
        <Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={48} />
        <View style={layout.fill}>
          <AppText variant="headline" numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <SectionHeader title="Workspaces" />
        {workspaces?.map((workspace) => {
          const isCurrent = workspace.id === currentWorkspaceId;
          return (
            <ListRow
              key={workspace.id}
              title={workspace.name}
              subtitle={formatRoles(workspace)}
              aria-selected={isCurrent}
              leading={<Avatar id={workspace.id} name={workspace.name} size={40} shape="tile" />}
              trailing={
                isCurrent ? (
                  <Icon name="check" color="accent" />
                ) : (
                  <WorkspaceUnreadBadge workspaceId={workspace.id} />
                )
              }
              onPress={() => (isCurrent ? navigation.closeDrawer() : openWorkspace(workspace))}
            />
          );
        })}
        <ListRow
          title="Create or join a workspace"
          icon="plus"
          color="accentText"
          onPress={closeWorkspace}
        />
        <Divider />
        {SETTINGS_ROWS.map(({ screen, ...rowProps }) => (
          <ListRow key={screen} {...rowProps} onPress={() => handleOpenScreen(screen)} />
        ))}
        <Divider />
        <ListRow title="Sign out" icon="logout" color="danger" onPress={signOutDialog.open} />
      </ScrollView>
      <SignOutDialog isOpen={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
});
