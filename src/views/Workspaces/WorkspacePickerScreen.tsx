import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { styles } from './styles/workspacePickerStyles';
import SignOutDialog from '../../components/Auth/SignOutDialog';
import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import Card from '../../components/Common/Card';
import Icon from '../../components/Common/Icon';
import IconButton from '../../components/Common/IconButton';
import Logo from '../../components/Common/Logo';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import WorkspaceUnreadBadge from '../../components/Notifications/WorkspaceUnreadBadge';
import DeletedWorkspaceList from '../../components/Workspaces/DeletedWorkspaceList';
import InviteCodeForm from '../../components/Workspaces/InviteCodeForm';
import WorkspaceCard from '../../components/Workspaces/WorkspaceCard';
import { layout, MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { useAccountRefresh } from '../../hooks/Workspaces/useAccountRefresh';
import { openWorkspace, useSessionStore } from '../../stores/sessionStore';
import type { ScreenProps } from '../../types/routes';

export default function WorkspacePickerScreen({
  navigation,
}: ScreenProps<'WorkspacePicker'>): ReactNode {
  const user = useCurrentUser();
  const { error, refetch } = useAccountRefresh();
  const storedWorkspaces = useSessionStore((state) => state.workspaces);
  const isLargeText = useIsLargeText();
  const signOutDialog = useDisclosure();
  return (
    <Screen
      header={
        <SafeAreaView edges={['top']} style={[layout.row, styles.header]}>
          <Logo size={24} />
          <AppText
            variant="headline"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={layout.fill}
          >
            Crewlane
          </AppText>
          <IconButton
            icon="account-cog-outline"
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
          <Button label="Sign out" variant="text" onPress={signOutDialog.open} />
        </SafeAreaView>
      }
      footer={!isLargeText && <InviteCodeForm />}
      footerFill="surface"
    >
      <QueryBoundary query={{ data: storedWorkspaces ?? undefined, error, refetch }}>
        {(workspaces) => (
          <ScrollContent onRefresh={refetch}>
            <View style={styles.titles}>
              <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {workspaces.length > 0 ? 'Choose a workspace' : 'Set up your team'}
              </AppText>
              <AppText color="textSecondary">Signed in as {user.email ?? user.displayName}</AppText>
            </View>
            <View style={layout.stack}>
              {workspaces.map((workspace) => (
                <WorkspaceCard
                  key={workspace.id}
                  workspace={workspace}
                  onPress={() => openWorkspace(workspace)}
                >
                  <WorkspaceUnreadBadge workspaceId={workspace.id} />
                  <Icon name="chevron-right" size={20} color="textMuted" />
                </WorkspaceCard>
              ))}
              <Card
                accessibilityLabel="Create workspace"
                onPress={() => navigation.navigate('CreateWorkspace')}
                style={styles.createCard}
              >
                <View style={[layout.center, styles.createIcon]}>
                  <Icon name="plus" color="accentText" />
                </View>
                <View style={layout.fill}>
                  <AppText variant="headline" color="accentText">
                    Create workspace
                  </AppText>
                  <AppText variant="label" color="textMuted">
                    For a new team or business unit
                  </AppText>
                </View>
              </Card>
            </View>
            {isLargeText && <InviteCodeForm isInline />}
            <DeletedWorkspaceList />
          </ScrollContent>
        )}
      </QueryBoundary>
      <SignOutDialog isOpen={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </Screen>
  );
}
