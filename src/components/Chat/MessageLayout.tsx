import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { messageStyles } from './styles/messageStyles';
import { colors, layout, radius, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useMember } from '../../hooks/Common/useMembers';
import { SYSTEM_AUTHOR_NAME } from '../../utils/channels';
import AppText from '../Common/AppText';
import Logo from '../Common/Logo';
import MemberAvatar from '../Common/MemberAvatar';

const AVATAR_SIZE = 36;

interface MessageLayoutProps {
  authorId: string | null;
  /** False for a message that continues the previous one. */
  hasHeader?: boolean;
  /** The time or the delivery state, beside the name. */
  status: ReactNode;
  children: ReactNode;
}

export default function MessageLayout({
  authorId,
  hasHeader = true,
  status,
  children,
}: MessageLayoutProps): ReactNode {
  const author = useMember(authorId);
  const isLargeText = useIsLargeText();
  const avatar = authorId ? (
    <MemberAvatar userId={authorId} size={AVATAR_SIZE} />
  ) : (
    <View style={[layout.center, styles.systemAvatar]}>
      <Logo size={20} />
    </View>
  );
  return (
    <View style={styles.message}>
      <View style={styles.gutter}>{hasHeader && avatar}</View>
      <View style={layout.fill}>
        {hasHeader && (
          <View style={[layout.row, isLargeText && messageStyles.wrappingRow]}>
            <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
              {authorId ? author?.displayName : SYSTEM_AUTHOR_NAME}
            </AppText>
            {typeof status === 'string' ? (
              <AppText variant="caption" color="textMuted" style={styles.time}>
                {status}
              </AppText>
            ) : (
              status
            )}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.md },
  gutter: { width: AVATAR_SIZE, paddingTop: spacing.xxs },
  time: { flexShrink: 0 },
  systemAvatar: { height: AVATAR_SIZE, borderRadius: radius.lg, backgroundColor: colors.surface },
});
