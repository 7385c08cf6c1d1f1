import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useChannelMembers, useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useReadOnlyReason } from '../../hooks/Chat/useReadOnlyReason';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { formatCount, joinDetails } from '../../utils/text';
import IconButton from '../Common/IconButton';
import StackHeader from '../Common/StackHeader';
import HuddleButton from '../Huddles/HuddleButton';

interface ChannelHeaderProps {
  channel: ChannelResponse;
}

export default function ChannelHeader({ channel }: ChannelHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  const label = useGetChannelLabel()(channel);
  const memberCount = useChannelMembers(channel).length;
  const isReadOnly = useReadOnlyReason(channel) !== null;
  const subtitle = channel.isDirect
    ? 'Direct message'
    : joinDetails(
        channel.isPrivate && 'Private',
        memberCount > 0 && formatCount(memberCount, 'member'),
      );

  return (
    <StackHeader title={label} subtitle={subtitle}>
      <IconButton
        icon="magnify"
        label="Search this conversation"
        onPress={() => navigation.navigate('Search', { channelId: channel.id })}
      />
      {!isReadOnly && <HuddleButton channelId={channel.id} />}
      <IconButton
        icon="dots-vertical"
        label="Conversation details"
        onPress={() => navigation.navigate('ChannelDetails', { channelId: channel.id })}
      />
    </StackHeader>
  );
}
