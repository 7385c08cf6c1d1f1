import type { ReactNode } from 'react';

import ProviderRow from '../../components/Account/ProviderRow';
import VerifyEmailBanner from '../../components/Account/VerifyEmailBanner';
import SignOutDialog from '../../components/Auth/SignOutDialog';
import Avatar from '../../components/Common/Avatar';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import ListRow from '../../components/Common/ListRow';
import QueryBoundary from '../../components/Common/QueryBoundary';
import RowGroup from '../../components/Common/RowGroup';
import Screen from '../../components/Common/Screen';
import ScrollContent from '../../components/Common/ScrollContent';
import StackHeader from '../../components/Common/StackHeader';
import { useSignInMethods, useSignOutOtherDevices } from '../../hooks/Account/useSignInMethods';
import { useConfiguredProviders } from '../../hooks/Auth/useProviders';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const user = useCurrentUser();
  const methodsQuery = useSignInMethods();
  const providers = useConfiguredProviders();
  const signOutOtherDevices = useSignOutOtherDevices();
  const otherDevicesDialog = useDisclosure();
  const signOutDialog = useDisclosure();
  return (
    <Screen header={<StackHeader title="Account" />}>
      <QueryBoundary query={methodsQuery} skeleton={<DetailSkeleton />}>
        {({ hasPassword, linkedProviders }) => (
          <ScrollContent>
            <RowGroup>
              <ListRow
                title={user.displayName}
                subtitle="Change name or photo"
                leading={
                  <Avatar
                    id={user.id}
                    name={user.displayName}
                    imageUrl={user.avatarUrl}
                    size={40}
                  />
                }
                hasChevron
                onPress={() => navigation.navigate('Profile')}
              />
            </RowGroup>
            <VerifyEmailBanner />
            <RowGroup title="Sign-in">
              <ListRow
                title="Email"
                subtitle={user.email ?? 'Not set'}
                icon="email-outline"
                hasChevron
                onPress={() => navigation.navigate('ChangeEmail')}
              />
              <ListRow
                title={hasPassword ? 'Change password' : 'Set a password'}
                icon="lock-outline"
                hasChevron
                onPress={() => navigation.navigate('ChangePassword')}
              />
              {providers.map((provider) => (
                <ProviderRow
                  key={provider}
                  provider={provider}
                  isLinked={linkedProviders.includes(provider)}
                />
              ))}
            </RowGroup>
            <RowGroup title="Devices">
              <ListRow
                title="Sign out other devices"
                icon="cellphone-remove"
                onPress={otherDevicesDialog.open}
              />
              <ListRow title="Sign out this phone" icon="logout" onPress={signOutDialog.open} />
            </RowGroup>
            <RowGroup>
              <ListRow
                title="Delete account"
                icon="trash-can-outline"
                color="danger"
                hasChevron
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryBoundary>
      <ConfirmDialog
        isOpen={otherDevicesDialog.isOpen}
        title="Sign out other devices?"
        message="You’ll stay signed in on this phone only."
        confirmLabel="Sign out"
        onConfirm={signOutOtherDevices.mutate}
        onClose={otherDevicesDialog.close}
      />
      <SignOutDialog isOpen={signOutDialog.isOpen} onClose={signOutDialog.close} />
    </Screen>
  );
}
