import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../config/theme';
import AppText from '../Common/AppText';

interface MessageDividerProps {
  label: string;
  isAccent?: boolean;
}

export default function MessageDivider({ label, isAccent }: MessageDividerProps): ReactNode {
  const line = <View style={[styles.line, isAccent && styles.accentLine]} />;
  return (
    <View style={styles.divider}>
      {line}
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        color={isAccent ? 'accentText' : 'textSecondary'}
      >
        {label}
      </AppText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxs,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  accentLine: { backgroundColor: colors.accent },
});
