import type { ReactNode } from 'react';

import ChannelBoundary from '../../components/Chat/ChannelBoundary';
import Conversation from '../../components/Chat/Conversation';
import type { ScreenProps } from '../../types/routes';

export default function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { channelId, threadId } = route.params;
  return (
    <ChannelBoundary channelId={channelId} title="Thread">
      {(channel) => <Conversation key={threadId} channel={channel} threadId={threadId} />}
    </ChannelBoundary>
  );
}
