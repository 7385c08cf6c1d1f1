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
import { formatPlainText } from '../../utils/messageMarkup';
import ActionSheet from '../Common/ActionSheet';

interface MessageActionSheetProps {
  message: MessageResponse;
  isReadOnly: boolean;
  isInThread: boolean;
  handlers: MessageHandlers;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export default function MessageActionSheet({
  message,
  isReadOnly,
  isInThread,
  handlers,
  onEdit,
  onDelete,
  onClose,
}: MessageActionSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const isOwn = message.authorId === useCurrentUser().id;
  const isAdmin = useHasPermission('administer_workspace');
  const canWriteSales = useHasPermission('write_sales');
  const getMemberName = useGetMemberName();
  const { text } = decodeMentions(message.body, getMemberName);
  const sourceMessage = {
    id: message.id,
    channelId: message.channelId,
    body: formatPlainText(message.body, getMemberName),
  };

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
          label: 'Create ticket from message',
          icon: 'card-plus-outline',
          onPress: () => navigation.navigate('TicketForm', { sourceMessage }),
        },
        text !== '' &&
          canWriteSales && {
            label: 'Create lead from message',
            icon: 'account-plus-outline',
            onPress: () => navigation.navigate('LeadForm', { sourceMessage }),
          },
        text !== '' && {
          label: 'Copy text',
          icon: 'content-copy',
          onPress: () => copyText(text, 'Text copied'),
        },
        message.reactions.length > 0 && {
          label: 'See who reacted',
          icon: 'emoticon-outline',
          onPress: () => handlers.openReactionList(message),
        },
        !isOwn &&
          message.authorId !== null && {
            label: 'Report message',
            icon: 'flag-outline',
            onPress: () => navigation.navigate('ReportMessage', { message }),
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
