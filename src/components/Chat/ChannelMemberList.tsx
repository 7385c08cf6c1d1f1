import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useOpenDirectConversation } from '../../hooks/Chat/useChannelForms';
import { useChannelMembers } from '../../hooks/Chat/useChannels';
import { useAddChannelMember, useRemoveChannelMember } from '../../hooks/Chat/useChannelSettings';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useActiveMembers } from '../../hooks/Common/useMembers';
import { useCurrentUser, useHasPermission } from '../../hooks/Common/useSession';
import FloatingActionButton from '../Common/FloatingActionButton';
import MemberPickerSheet from '../Common/MemberPickerSheet';
import MenuButton from '../Common/MenuButton';
import QueryList from '../Common/QueryList';
import MemberRow from '../Members/MemberRow';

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
          <MemberRow
            member={member}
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
