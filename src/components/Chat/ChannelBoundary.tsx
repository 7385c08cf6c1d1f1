import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useChannel } from '../../hooks/Chat/useChannels';
import QueryBoundary from '../Common/QueryBoundary';
import Screen from '../Common/Screen';
import StackHeader from '../Common/StackHeader';

interface ChannelBoundaryProps {
  channelId: string;
  /** The header's title until the channel has loaded. */
  title: string;
  /** Returns the whole screen. */
  children: (channel: ChannelResponse) => ReactNode;
}

export default function ChannelBoundary({
  channelId,
  title,
  children,
}: ChannelBoundaryProps): ReactNode {
  const channel = useChannel(channelId);
  if (channel.data && !channel.error) {
    return children(channel.data);
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryBoundary query={{ ...channel, data: undefined }}>{() => null}</QueryBoundary>
    </Screen>
  );
}
