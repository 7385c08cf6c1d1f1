import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageQuote from './MessageQuote';
import QuickReactions from './QuickReactions';
import type { MessageResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useCurrentUser, useHasPermission } from '../../hooks/Common/useSession';
import { copyText } from '../../services/feedback';
import type { MessageHandlers } from '../../types/chat';
import { decodeMentions } from '../../utils/mentions';
import ActionSheet from '../Common/ActionSheet';

interface MessageActionSheetProps {
  message: MessageResponse;
  isReadOnly: boolean;
  isInThread: boolean;
  handlers: MessageHandlers;
  onEdit: () => void;
  onShowReactions: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export default function MessageActionSheet({
  message,
  isReadOnly,
  isInThread,
  handlers,
  onEdit,
  onShowReactions,
  onDelete,
  onClose,
}: MessageActionSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const isOwn = message.authorId === useCurrentUser().id;
  const isAdmin = useHasPermission('administer_workspace');
  const { text } = decodeMentions(message.body, useGetMemberName());

  function handleReaction(emoji: string): void {
    onClose();
    handlers.toggleReaction(message, emoji);
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      actions={[
        !isReadOnly &&
          !isInThread && {
            label: 'Reply in thread',
            icon: 'message-reply-text-outline',
            onPress: () => handlers.openThread(message),
          },
        !isReadOnly &&
          isOwn &&
          message.kind === 'text' && {
            label: 'Edit message',
            icon: 'pencil-outline',
            onPress: onEdit,
          },
        text !== '' && {
          label: 'Copy text',
          icon: 'content-copy',
          onPress: () => copyText(text, 'Text copied'),
        },
        message.reactions.length > 0 && {
          label: 'See who reacted',
          icon: 'emoticon-outline',
          onPress: onShowReactions,
        },
        !isOwn &&
          message.authorId !== null && {
            label: 'Report message',
            icon: 'flag-outline',
            onPress: () => navigation.navigate('ReportMessage', { messageId: message.id }),
          },
        (isOwn || isAdmin) && {
          label: 'Delete message',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    >
      <View style={styles.header}>
        <MessageQuote message={message} />
        {!isReadOnly && (
          <QuickReactions
            onSelect={handleReaction}
            onOpenPicker={() => handlers.openEmojiPicker(message)}
          />
        )}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
