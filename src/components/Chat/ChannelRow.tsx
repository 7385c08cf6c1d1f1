import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChannelIcon from './ChannelIcon';
import type { ChannelResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useOutboxEntries } from '../../hooks/Common/useOutbox';
import { useCurrentUser } from '../../hooks/Common/useSession';
import { formatChannelPreview } from '../../utils/channelPreview';
import { isChannelUnread } from '../../utils/channels';
import { formatTimestamp } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import CountBadge from '../Common/CountBadge';
import Icon from '../Common/Icon';
import PressableRow from '../Common/PressableRow';

interface ChannelRowProps {
  channel: ChannelResponse;
}

function ChannelRow({ channel }: ChannelRowProps): ReactNode {
  const navigation = useAppNavigation();
  const getChannelLabel = useGetChannelLabel();
  const preview = formatChannelPreview(channel, useCurrentUser().id, useGetMemberName());
  const pendingMessages = useOutboxEntries(['message.create'], channel.id);
  const hasFailedMessage = pendingMessages.some(({ failureMessage }) => failureMessage !== null);
  const { unreadCount, mentionCount, lastMessage } = channel;
  const title = channel.name || getChannelLabel(channel);
  const isUnread = isChannelUnread(channel);
  const label = [
    title,
    unreadCount > 0 && `${unreadCount} unread`,
    mentionCount > 0 && formatCount(mentionCount, 'mention'),
    channel.isMuted && 'muted',
    hasFailedMessage && 'message not sent',
  ];

  return (
    <PressableRow
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityHint={preview}
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
      style={styles.row}
    >
      <ChannelIcon channel={channel} isEmphasized={isUnread} />
      <View style={styles.lines}>
        <View style={layout.row}>
          <AppText
            variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" color={isUnread ? 'textSecondary' : 'textMuted'}>
              {formatTimestamp(lastMessage.createdAt)}
            </AppText>
          )}
        </View>
        <View style={styles.previewLine}>
          <AppText
            variant="label"
            color={isUnread ? 'textSecondary' : 'textMuted'}
            numberOfLines={1}
            style={layout.fill}
          >
            {preview}
          </AppText>
          {pendingMessages.length > 0 && (
            <Icon
              name={hasFailedMessage ? 'alert-circle' : 'clock-outline'}
              size={16}
              color={hasFailedMessage ? 'danger' : 'textMuted'}
            />
          )}
          <CountBadge count={mentionCount} prefix="@ " isAccent />
          {channel.isMuted ? (
            <Icon name="bell-off-outline" size={16} color="textMuted" />
          ) : (
            <CountBadge count={unreadCount} />
          )}
        </View>
      </View>
    </PressableRow>
  );
}

export default memo(ChannelRow);

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  lines: { flex: 1, gap: spacing.xxs },
  previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 20 },
});
