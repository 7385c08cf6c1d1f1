import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { type ColorName, colors, layout, spacing } from '../../config/theme';

interface SectionHeaderProps {
  title: ReactNode;
  detail?: string | number;
  /** One step darker than the screen: `background` on a `surface` screen. */
  fill?: ColorName;
}

export default function SectionHeader({
  title,
  detail,
  fill = 'surfaceSunken',
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[layout.spreadRow, styles.header, { backgroundColor: colors[fill] }]}>
      <AppText
        role="heading"
        variant="label"
        weight="medium"
        color="textSecondary"
        numberOfLines={1}
        style={layout.shrink}
      >
        {title}
      </AppText>
      <AppText variant="label" color="textMuted" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, paddingHorizontal: spacing.lg },
  detail: { flexShrink: 0 },
});
