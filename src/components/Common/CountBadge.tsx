import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, layout, radius } from '../../config/theme';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  prefix?: string;
  isAccent?: boolean;
  /** The smaller form that sits on an icon. */
  isOverlay?: boolean;
}

export default function CountBadge({
  count,
  prefix = '',
  isAccent,
  isOverlay,
}: CountBadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[layout.center, styles.badge, isAccent && styles.accent, isOverlay && styles.overlay]}
    >
      <AppText
        variant={isOverlay ? 'micro' : 'caption'}
        weight="semibold"
        color={isAccent ? 'textInverse' : 'textPrimary'}
        allowFontScaling={!isOverlay}
        numberOfLines={1}
      >
        {`${prefix}${count > MAX_COUNT ? `${MAX_COUNT}+` : count}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  accent: { backgroundColor: colors.accent },
  overlay: { minWidth: 20, paddingHorizontal: 4, borderWidth: 2, borderColor: colors.background },
});
