import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import ConversationIntro from './ConversationIntro';
import HistoryStatus from './HistoryStatus';
import MessageDivider from './MessageDivider';
import MessageRow from './MessageRow';
import PendingMessageRow from './PendingMessageRow';
import type { ChannelResponse } from '../../api/generated';
import { layout, radius, spacing } from '../../config/theme';
import type { HistoryQuery } from '../../hooks/Chat/useMessages';
import type { MessageHandlers } from '../../types/chat';
import { formatRelativeDay } from '../../utils/dates';
import { findAnchorIndex, findUnreadIndex, type MessageListRow } from '../../utils/messageRows';
import { formatCount } from '../../utils/text';
import Button from '../Common/Button';

// As a fraction of the list's height.
const BOTTOM_THRESHOLD = 0.25;

interface MessageListProps {
  listRef: RefObject<FlashListRef<MessageListRow> | null>;
  channel: ChannelResponse;
  history: HistoryQuery;
  rows: MessageListRow[];
  /** The message to open at. */
  anchorId: string | undefined;
  /** Whether to open at the first unread message, if there is one, and not at the newest. */
  opensAtUnread: boolean;
  isThread: boolean;
  isReadOnly: boolean;
  handlers: MessageHandlers;
  onJumpToLatest: () => void;
}

export default function MessageList({
  listRef,
  channel,
  history,
  rows,
  anchorId,
  opensAtUnread,
  isThread,
  isReadOnly,
  handlers,
  onJumpToLatest,
}: MessageListProps): ReactNode {
  const [initialIndex] = useState(() =>
    opensAtUnread ? findUnreadIndex(rows) : findAnchorIndex(rows, anchorId),
  );
  const [isAtBottom, setIsAtBottom] = useState<boolean>();
  const { hasNextPage: hasOlder, hasPreviousPage: hasNewer } = history;

  function loadOlder(): void {
    if (hasOlder) {
      void history.fetchNextPage({ cancelRefetch: false });
    }
  }

  function loadNewer(): void {
    if (hasNewer) {
      void history.fetchPreviousPage({ cancelRefetch: false });
    }
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distanceToBottom = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtBottom(!hasNewer && distanceToBottom <= layoutMeasurement.height * BOTTOM_THRESHOLD);
  }

  // The keyboard and a growing composer shorten the list, and a card that loads lengthens its rows.
  function keepNewestVisible(): void {
    if (isAtBottom ?? initialIndex === undefined) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  function renderRow(row: MessageListRow): ReactElement {
    switch (row.type) {
      case 'intro':
        return <ConversationIntro channel={channel} />;
      case 'day':
        return <MessageDivider label={formatRelativeDay(row.date)} />;
      case 'unread':
        return <MessageDivider label="New messages" isAccent />;
      case 'replies':
        return (
          <MessageDivider
            label={
              row.replyCount > 0
                ? formatCount(row.replyCount, 'reply', 'replies')
                : 'No replies yet'
            }
          />
        );
      case 'pending':
        // The key keeps an open sheet from passing to the next entry when the cell is recycled.
        return <PendingMessageRow key={row.key} entry={row.entry} />;
      case 'message':
        return (
          <MessageRow
            message={row.message}
            hasHeader={row.hasHeader}
            isHighlighted={row.key === anchorId}
            isInThread={isThread}
            isReadOnly={isReadOnly}
            handlers={handlers}
          />
        );
    }
  }

  return (
    <View aria-label="Messages" style={layout.fill} onLayout={keepNewestVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => renderRow(item)}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : BOTTOM_THRESHOLD,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onContentSizeChange={keepNewestVisible}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onEndReached={loadNewer}
        ListHeaderComponent={
          hasOlder ? (
            <Button
              label="Show earlier messages"
              variant="text"
              isLoading={history.isFetchingNextPage}
              onPress={loadOlder}
            />
          ) : null
        }
        ListFooterComponent={
          hasNewer ? (
            <Button
              label="Show later messages"
              variant="text"
              isLoading={history.isFetchingPreviousPage}
              onPress={loadNewer}
            />
          ) : (
            <HistoryStatus history={history} isThread={isThread} />
          )
        }
        contentContainerStyle={styles.content}
      />
      {(hasNewer || isAtBottom === false) && (
        <Button
          label="Jump to latest"
          icon="arrow-down"
          variant="secondary"
          isCompact
          onPress={onJumpToLatest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.full,
  },
});
