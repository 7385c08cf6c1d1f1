import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import MessageLayout from './MessageLayout';
import MessageText from './MessageText';
import PendingAttachmentCard from './PendingAttachmentCard';
import { messageStyles } from './styles/messageStyles';
import { motion, spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useOutboxActions } from '../../hooks/Common/useOutbox';
import { copyText } from '../../services/feedback';
import type { PendingMessage } from '../../types/chat';
import { decodeMentions } from '../../utils/mentions';
import ActionSheet from '../Common/ActionSheet';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Icon from '../Common/Icon';

interface PendingMessageRowProps {
  entry: PendingMessage;
}

function PendingMessageRow({ entry }: PendingMessageRowProps): ReactNode {
  const { retryEntry, discardEntry } = useOutboxActions();
  const getMemberName = useGetMemberName();
  const sheet = useDisclosure();
  const { body, attachments } = entry.payload;
  const isFailed = entry.failureMessage !== null;
  const statusColor = isFailed ? 'danger' : 'textMuted';
  const status = (
    <View style={styles.status}>
      <Icon name={isFailed ? 'alert-circle' : 'clock-outline'} size={14} color={statusColor} />
      <AppText variant="caption" color={statusColor}>
        {isFailed ? 'Not sent' : 'Sending…'}
      </AppText>
    </View>
  );

  return (
    <Pressable
      accessible={false}
      delayLongPress={motion.longPressDelay}
      onLongPress={sheet.open}
      style={[messageStyles.row, messageStyles.firstRowOfGroup]}
    >
      <MessageLayout authorId={entry.userId} status={status}>
        <MessageText body={body} color="textMuted" />
        {attachments.map((attachment) => (
          <PendingAttachmentCard
            key={attachment.file.uri}
            attachment={attachment}
            onCancel={sheet.open}
          />
        ))}
        {isFailed && (
          <>
            <AppText variant="label" color="danger">
              {entry.failureMessage}
            </AppText>
            <View style={styles.actions}>
              <Button
                label="Retry"
                variant="secondary"
                isCompact
                onPress={() => retryEntry(entry)}
              />
              <Button label="Discard" variant="dangerText" isCompact onPress={sheet.open} />
            </View>
          </>
        )}
      </MessageLayout>
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title="This message hasn’t been sent"
        actions={[
          body !== '' && {
            label: 'Copy text',
            icon: 'content-copy',
            onPress: () => copyText(decodeMentions(body, getMemberName).text, 'Text copied'),
          },
          {
            label: 'Discard message',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => discardEntry(entry),
          },
        ]}
      />
    </Pressable>
  );
}

export default memo(PendingMessageRow);

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
});
