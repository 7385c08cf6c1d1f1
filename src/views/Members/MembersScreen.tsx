import type { ReactNode } from 'react';

import IconButton from '../../components/Common/IconButton';
import ListRow from '../../components/Common/ListRow';
import MemberAvatar from '../../components/Common/MemberAvatar';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SectionHeader from '../../components/Common/SectionHeader';
import StackHeader from '../../components/Common/StackHeader';
import PendingInviteRow from '../../components/Members/PendingInviteRow';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useCurrentUser, useWorkspace } from '../../hooks/Common/useSession';
import { usePendingInvites } from '../../hooks/Members/useInvites';
import type { ScreenProps } from '../../types/routes';
import { formatRoles } from '../../utils/roles';

export default function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const currentUserId = useCurrentUser().id;
  const { name, isAdmin } = useWorkspace();
  const membersQuery = useActiveMembers();
  const invites = usePendingInvites().data ?? [];
  return (
    <Screen
      header={
        <StackHeader title="Members and roles" subtitle={name}>
          {isAdmin && (
            <IconButton
              icon="account-plus-outline"
              label="Invite teammates"
              color="accentText"
              onPress={() => navigation.navigate('InviteMembers')}
            />
          )}
        </StackHeader>
      }
    >
      <QueryList
        query={membersQuery}
        rows={membersQuery.data}
        emptyState={null}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          <>
            {invites.length > 0 && <SectionHeader title="Invited" detail={invites.length} />}
            {invites.map((invite) => (
              <PendingInviteRow key={invite.id} invite={invite} />
            ))}
            <SectionHeader title="Members" detail={membersQuery.data?.length} />
          </>
        }
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            subtitle={formatRoles(member)}
            value={member.userId === currentUserId ? 'You' : undefined}
            leading={<MemberAvatar userId={member.userId} size={40} />}
            hasChevron={isAdmin}
            onPress={isAdmin ? () => navigation.navigate('EditMember', { member }) : undefined}
          />
        )}
      />
    </Screen>
  );
}
