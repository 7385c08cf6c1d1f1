import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import FileAttachment from './FileAttachment';
import ImageAttachment from './ImageAttachment';
import MessageLayout from './MessageLayout';
import MessageText from './MessageText';
import ReactionBar from './ReactionBar';
import { messageStyles } from './styles/messageStyles';
import ThreadLink from './ThreadLink';
import type { MessageResponse } from '../../api/generated';
import { colors, motion, spacing } from '../../config/theme';
import type { MessageHandlers } from '../../types/chat';
import { formatTime } from '../../utils/dates';
import { mayContainTicketKey } from '../../utils/ticketKeys';
import AppText from '../Common/AppText';
import HuddleSummary from '../Huddles/HuddleSummary';
import SharedRecordCard from '../RecordCards/SharedRecordCard';
import TicketKeyCards from '../RecordCards/TicketKeyCards';

const ACCESSIBILITY_ACTIONS = [{ name: 'openActions', label: 'Message actions' }];

interface MessageRowProps {
  message: MessageResponse;
  hasHeader: boolean;
  isHighlighted: boolean;
  isInThread: boolean;
  isReadOnly: boolean;
  handlers: MessageHandlers;
}

function MessageRow({
  message,
  hasHeader,
  isHighlighted,
  isInThread,
  isReadOnly,
  handlers,
}: MessageRowProps): ReactNode {
  const isDeleted = message.deletedAt !== null;
  const handleLongPress = (): void => handlers.openActions(message);

  return (
    <Pressable
      accessible={false}
      delayLongPress={motion.longPressDelay}
      onLongPress={isDeleted ? undefined : handleLongPress}
      style={({ pressed }) => [
        messageStyles.row,
        hasHeader && messageStyles.firstRowOfGroup,
        isHighlighted && styles.highlighted,
        pressed && !isDeleted && styles.pressed,
      ]}
    >
      <MessageLayout
        authorId={message.authorId}
        hasHeader={hasHeader}
        status={formatTime(message.createdAt)}
      >
        {isDeleted && (
          <AppText color="textMuted" style={styles.deletedText}>
            This message was deleted.
          </AppText>
        )}
        {!isDeleted && message.kind === 'huddle' && (
          <HuddleSummary durationSeconds={message.huddleDurationSeconds} />
        )}
        <MessageText
          body={message.body}
          isEdited={message.editedAt !== null}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleLongPress}
        />
        {message.attachments.map((file) =>
          file.thumbnailUrl ? (
            <ImageAttachment
              key={file.id}
              file={file}
              onPress={() => handlers.openImage(file)}
              onLongPress={handleLongPress}
            />
          ) : (
            <FileAttachment key={file.id} file={file} onLongPress={handleLongPress} />
          ),
        )}
        {message.cardType && message.cardId && (
          <SharedRecordCard
            recordType={message.cardType}
            recordId={message.cardId}
            onLongPress={handleLongPress}
          />
        )}
        {mayContainTicketKey(message.body) && (
          <TicketKeyCards body={message.body} onLongPress={handleLongPress} />
        )}
        <ReactionBar
          key={message.id}
          message={message}
          isReadOnly={isReadOnly}
          handlers={handlers}
        />
        {message.replyCount > 0 && !isInThread && (
          <ThreadLink message={message} onPress={() => handlers.openThread(message)} />
        )}
      </MessageLayout>
    </Pressable>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  highlighted: { paddingBottom: spacing.md, backgroundColor: colors.accentSubtle },
  pressed: { backgroundColor: colors.surfaceLow },
  deletedText: { fontStyle: 'italic' },
});
