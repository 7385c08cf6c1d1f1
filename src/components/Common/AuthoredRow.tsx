import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import MemberAvatar from './MemberAvatar';
import { layout, spacing } from '../../config/theme';
import { useGetMemberName } from '../../hooks/Common/useMembers';

interface AuthoredRowProps {
  authorId: string;
  /** The time or the delivery state, beside the name. */
  status: ReactNode;
  menu?: ReactNode;
  children: ReactNode;
}

/** A comment, a note or a history entry. */
export default function AuthoredRow({
  authorId,
  status,
  menu,
  children,
}: AuthoredRowProps): ReactNode {
  const getMemberName = useGetMemberName();
  return (
    <View style={styles.row}>
      <MemberAvatar userId={authorId} size={36} />
      <View accessible style={styles.content}>
        <View style={[layout.row, styles.byline]}>
          <AppText variant="bodyStrong" numberOfLines={1} style={layout.shrink}>
            {getMemberName(authorId)}
          </AppText>
          {typeof status === 'string' ? (
            <AppText variant="caption" color="textMuted">
              {status}
            </AppText>
          ) : (
            status
          )}
        </View>
        {children}
      </View>
      {menu && <View style={styles.menu}>{menu}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  content: { flex: 1, gap: spacing.xxs },
  byline: { flexWrap: 'wrap', rowGap: 0 },
  menu: { marginHorizontal: -spacing.md },
});
