import type { ReactNode } from 'react';

import ChannelMemberList from '../../components/Chat/ChannelMemberList';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useChannel, useChannelLabel } from '../../hooks/Chat/useChannels';
import type { ScreenProps } from '../../types/routes';

export default function ChannelMembersScreen({ route }: ScreenProps<'ChannelMembers'>): ReactNode {
  const { channelId } = route.params;
  const query = useChannel(channelId);
  const label = useChannelLabel(channelId);
  return (
    <Screen header={<StackHeader title="Members" subtitle={label} />}>
      <QueryBoundary query={query}>
        {(channel) => <ChannelMemberList channel={channel} />}
      </QueryBoundary>
    </Screen>
  );
}
