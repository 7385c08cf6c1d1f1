import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';

import ChannelHeader from './ChannelHeader';
import ChatIllustration from './ChatIllustration';
import ConversationFooter from './ConversationFooter';
import MessageList from './MessageList';
import MessageOverlays from './MessageOverlays';
import { hasErrorCode } from '../../api/errors';
import type { ChannelResponse, MessageResponse } from '../../api/generated';
import { useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useMessageHandlers } from '../../hooks/Chat/useMessageHandlers';
import { useMessageRows } from '../../hooks/Chat/useMessages';
import { useReadOnlyReason } from '../../hooks/Chat/useReadOnlyReason';
import { useLiveHuddle } from '../../hooks/Huddles/useLiveHuddles';
import type { MessageListRow } from '../../utils/messageRows';
import Banner from '../Common/Banner';
import EmptyState from '../Common/EmptyState';
import QueryBoundary from '../Common/QueryBoundary';
import Screen from '../Common/Screen';
import StackHeader from '../Common/StackHeader';
import HuddleBanner from '../Huddles/HuddleBanner';

export const CHAT_OFFLINE_MESSAGE = 'Messages will send when you reconnect.';

interface ConversationProps {
  channel: ChannelResponse;
  threadId: string | null;
  /** The message to open at, as from search or the inbox. */
  initialAnchor?: MessageResponse;
}

/** The whole screen of a channel or of one of its threads. */
export default function Conversation({
  channel,
  threadId,
  initialAnchor,
}: ConversationProps): ReactNode {
  const [anchor, setAnchor] = useState(initialAnchor);
  const [editedMessage, setEditedMessage] = useState<MessageResponse | null>(null);
  const listRef = useRef<FlashListRef<MessageListRow>>(null);
  const { history, rows } = useMessageRows(channel, threadId, anchor?.number ?? null);
  const interaction = useMessageHandlers();
  const isReadOnly = useReadOnlyReason(channel) !== null;
  const huddle = useLiveHuddle(channel.id);
  const label = useGetChannelLabel()(channel);
  // Queued messages show even if the history is not on the phone.
  const hasContent = history.data !== undefined || rows.length > 0;

  function jumpToLatest(): void {
    if (history.hasPreviousPage) {
      setAnchor(undefined);
    } else {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Screen
      header={
        threadId ? (
          <StackHeader title="Thread" subtitle={label} />
        ) : (
          <ChannelHeader channel={channel} />
        )
      }
      footer={
        <ConversationFooter
          channel={channel}
          threadId={threadId}
          editedMessage={editedMessage}
          onCloseEditor={() => setEditedMessage(null)}
          onQueued={jumpToLatest}
        />
      }
      footerFill="surface"
      offlineMessage={CHAT_OFFLINE_MESSAGE}
    >
      {huddle && !threadId && <HuddleBanner huddle={huddle} />}
      {history.data && history.isError && !hasErrorCode(history.error, 'offline') && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="Some messages didn’t load"
          action={{ label: 'Try again', onPress: history.refetch }}
        />
      )}
      <QueryBoundary
        query={{
          data: hasContent ? rows : undefined,
          error: history.error,
          refetch: history.refetch,
        }}
      >
        {() =>
          rows.length === 0 ? (
            <EmptyState
              illustration={<ChatIllustration />}
              title="No messages yet"
              message={channel.topic || 'Write the first message, or share a file.'}
            />
          ) : (
            <MessageList
              key={`${anchor?.id}-${history.data !== undefined}`}
              listRef={listRef}
              channel={channel}
              history={history}
              rows={rows}
              anchorId={anchor?.id}
              opensAtUnread={!initialAnchor}
              isThread={threadId !== null}
              isReadOnly={isReadOnly}
              handlers={interaction.handlers}
              onJumpToLatest={jumpToLatest}
            />
          )
        }
      </QueryBoundary>
      <MessageOverlays
        {...interaction}
        isReadOnly={isReadOnly}
        isInThread={threadId !== null}
        onEdit={setEditedMessage}
      />
    </Screen>
  );
}
