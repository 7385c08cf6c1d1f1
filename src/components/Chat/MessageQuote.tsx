import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageLayout from './MessageLayout';
import MessageText from './MessageText';
import type { MessageResponse } from '../../api/generated';
import { colors, radius, spacing } from '../../config/theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../Common/AppText';

interface MessageQuoteProps {
  message: MessageResponse;
}

/** The start of a message, outside its conversation. */
export default function MessageQuote({ message }: MessageQuoteProps): ReactNode {
  const detail = message.deletedAt
    ? 'This message was deleted.'
    : message.attachments.map(({ name }) => name).join(', ');
  return (
    <View style={styles.quote}>
      <MessageLayout authorId={message.authorId} status={formatDateTime(message.createdAt)}>
        <MessageText body={message.body} color="textSecondary" numberOfLines={3} />
        {detail !== '' && (
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </MessageLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.md, borderRadius: radius.lg, backgroundColor: colors.background },
});
