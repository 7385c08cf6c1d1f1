import type { ReactNode } from 'react';

import ChannelBoundary from '../../components/Chat/ChannelBoundary';
import ChannelHeader from '../../components/Chat/ChannelHeader';
import Conversation from '../../components/Chat/Conversation';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import { useMessage } from '../../hooks/Chat/useMessages';
import type { ScreenProps } from '../../types/routes';

/** With `messageId` it opens at that message, in its thread if it is a reply. */
export default function ChannelScreen({ route }: ScreenProps<'Channel'>): ReactNode {
  const { channelId, messageId } = route.params;
  const anchor = useMessage(channelId, messageId);

  return (
    <ChannelBoundary channelId={channelId} title="Conversation">
      {(channel) =>
        messageId && !anchor.data ? (
          <Screen header={<ChannelHeader channel={channel} />}>
            <QueryBoundary query={anchor}>{() => null}</QueryBoundary>
          </Screen>
        ) : (
          <Conversation
            key={messageId ?? channelId}
            channel={channel}
            threadId={anchor.data?.threadId ?? null}
            initialAnchor={anchor.data}
          />
        )
      }
    </ChannelBoundary>
  );
}
