import type { ReactElement, ReactNode } from 'react';

import type { MemberResponse } from '../../api/generated';
import IconButton from '../../components/Common/IconButton';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SectionHeader from '../../components/Common/SectionHeader';
import StackHeader from '../../components/Common/StackHeader';
import MemberRow from '../../components/Members/MemberRow';
import PendingInviteRow from '../../components/Members/PendingInviteRow';
import { useOpenDirectConversation } from '../../hooks/Chat/useChannelForms';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useCurrentUser, useWorkspace } from '../../hooks/Common/useSession';
import { usePendingInvites } from '../../hooks/Members/useInvites';
import type { ScreenProps } from '../../types/routes';

export default function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const currentUserId = useCurrentUser().id;
  const { name, isAdmin } = useWorkspace();
  const membersQuery = useActiveMembers();
  const invites = usePendingInvites().data ?? [];
  const openConversation = useOpenDirectConversation();

  function renderMember(member: MemberResponse): ReactElement {
    if (isAdmin) {
      return (
        <MemberRow
          member={member}
          hasChevron
          onPress={() => navigation.navigate('EditMember', { member })}
        />
      );
    }
    const messageButton = (
      <IconButton
        icon="message-outline"
        label={`Message ${member.displayName}`}
        size={20}
        onPress={() => openConversation.mutate([member.userId])}
      />
    );
    return (
      <MemberRow member={member} trailing={member.userId !== currentUserId && messageButton} />
    );
  }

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
        renderItem={({ item }) => renderMember(item)}
      />
    </Screen>
  );
}
