import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../config/theme';
import AppText from '../Common/AppText';
import MemberAvatar from '../Common/MemberAvatar';

interface PipelineCardContentProps {
  title: string;
  subtitle: string;
  ownerId: string;
  /** The card's last row. */
  children: ReactNode;
}

export default function PipelineCardContent({
  title,
  subtitle,
  ownerId,
  children,
}: PipelineCardContentProps): ReactNode {
  return (
    <>
      <View style={layout.row}>
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <MemberAvatar userId={ownerId} size={24} />
      </View>
      {subtitle !== '' && (
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
      <View style={[layout.spreadRow, styles.footer]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0 },
  footer: { flexWrap: 'wrap', marginTop: spacing.sm },
});
