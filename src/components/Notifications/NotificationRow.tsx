import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NotificationResponse } from '../../api/generated';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { formatTimestamp } from '../../utils/dates';
import { NOTIFICATION_KINDS } from '../../utils/notificationKinds';
import AppText from '../Common/AppText';
import IconTile from '../Common/IconTile';
import PressableRow from '../Common/PressableRow';

interface NotificationRowProps {
  notification: NotificationResponse;
  onPress: (notification: NotificationResponse) => void;
}

export default function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactNode {
  const { icon, color } = NOTIFICATION_KINDS[notification.kind];
  const isUnread = notification.readAt === null;
  const isLargeText = useIsLargeText();
  const timestamp = (
    <AppText variant="caption" color="textMuted">
      {formatTimestamp(notification.createdAt)}
    </AppText>
  );
  return (
    <PressableRow
      aria-valuetext={isUnread ? 'Unread' : undefined}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile
        icon={icon}
        color={isUnread ? color : 'textMuted'}
        fill={isUnread ? 'surface' : 'surfaceLow'}
      />
      <View style={styles.text}>
        <AppText
          variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
          color={isUnread ? 'textPrimary' : 'textSecondary'}
          numberOfLines={2}
        >
          {notification.title}
        </AppText>
        {notification.body !== '' && (
          <AppText
            variant="label"
            color={isUnread ? 'textSecondary' : 'textMuted'}
            numberOfLines={2}
          >
            {notification.body}
          </AppText>
        )}
        {isLargeText && timestamp}
      </View>
      <View style={[layout.stack, styles.status]}>
        {!isLargeText && timestamp}
        {isUnread && <View style={styles.unreadDot} />}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-end', paddingTop: spacing.xxs },
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.accent },
});
