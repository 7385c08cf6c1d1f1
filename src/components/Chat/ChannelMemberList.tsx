import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useOpenDirectConversation } from '../../hooks/Chat/useChannelForms';
import { useChannelMembers } from '../../hooks/Chat/useChannels';
import { useAddChannelMember, useRemoveChannelMember } from '../../hooks/Chat/useChannelSettings';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useCurrentUser, useHasPermission } from '../../hooks/Common/useSession';
import { formatRoles } from '../../utils/roles';
import FloatingActionButton from '../Common/FloatingActionButton';
import ListRow from '../Common/ListRow';
import MemberAvatar from '../Common/MemberAvatar';
import MemberPickerSheet from '../Common/MemberPickerSheet';
import MenuButton from '../Common/MenuButton';
import QueryList from '../Common/QueryList';

interface ChannelMemberListProps {
  channel: ChannelResponse;
}

export default function ChannelMemberList({ channel }: ChannelMemberListProps): ReactNode {
  const ownUserId = useCurrentUser().id;
  const canManage =
    useHasPermission('administer_workspace') && channel.isPrivate && !channel.isDirect;
  const workspaceMembers = useActiveMembers();
  const members = useChannelMembers(channel);
  const addMember = useAddChannelMember(channel.id);
  const removeMember = useRemoveChannelMember(channel.id);
  const openConversation = useOpenDirectConversation();
  const picker = useDisclosure();

  return (
    <>
      <QueryList
        query={workspaceMembers}
        rows={members}
        emptyState={null}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            subtitle={formatRoles(member)}
            value={member.userId === ownUserId ? 'You' : undefined}
            leading={<MemberAvatar userId={member.userId} size={40} />}
            trailing={
              member.userId !== ownUserId && (
                <MenuButton
                  label={`Actions for ${member.displayName}`}
                  title={member.displayName}
                  actions={[
                    {
                      label: 'Send a direct message',
                      icon: 'message-outline',
                      onPress: () => openConversation.mutate([member.userId]),
                    },
                    canManage && {
                      label: 'Remove from channel',
                      icon: 'account-minus-outline',
                      isDestructive: true,
                      onPress: () => removeMember.mutate(member.userId),
                    },
                  ]}
                />
              )
            }
          />
        )}
      />
      {canManage && <FloatingActionButton label="Add a member" onPress={picker.open} />}
      <MemberPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title="Add a member"
        userId={null}
        isEligible={({ userId }) => !channel.memberIds.includes(userId)}
        onChange={(userId) => userId && addMember.mutate(userId)}
      />
    </>
  );
}
