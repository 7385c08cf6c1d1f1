import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../config/theme';
import { useTypingUserIds } from '../../hooks/Chat/useTyping';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import type { ConversationKey } from '../../types/chat';
import { formatList, getFirstName } from '../../utils/text';
import AppText from '../Common/AppText';

const MAX_NAME_COUNT = 3;

interface TypingIndicatorProps {
  conversation: ConversationKey;
}

export default function TypingIndicator({ conversation }: TypingIndicatorProps): ReactNode {
  const getMemberName = useGetMemberName();
  const names = useTypingUserIds(conversation).map((userId) => getFirstName(getMemberName(userId)));
  if (names.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.indicator}>
      {`${names.length > MAX_NAME_COUNT ? 'Several people' : formatList(names)} ${names.length === 1 ? 'is' : 'are'} typing…`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.background,
  },
});
