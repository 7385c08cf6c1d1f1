import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { MessageResponse } from '../../api/generated';
import { layout, sizes } from '../../config/theme';
import { formatTimestamp } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import AvatarGroup from '../Common/AvatarGroup';
import { messageStyles } from './styles/messageStyles';

interface ThreadLinkProps {
  message: MessageResponse;
  onPress: () => void;
}

export default function ThreadLink({ message, onPress }: ThreadLinkProps): ReactNode {
  const label = formatCount(message.replyCount, 'reply', 'replies');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        layout.row,
        messageStyles.wrappingRow,
        styles.link,
        pressed && layout.pressed,
      ]}
    >
      <AvatarGroup userIds={message.replyUserIds} fill="background" />
      <AppText variant="label" weight="semibold" color="accentText">
        {label}
      </AppText>
      {message.lastReplyAt && (
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={layout.shrink}>
          {`Last reply ${formatTimestamp(message.lastReplyAt)}`}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.minTouchTarget, alignContent: 'center' },
});
