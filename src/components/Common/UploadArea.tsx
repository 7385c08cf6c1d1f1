import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { colors, layout, radius, spacing } from '../../config/theme';

interface UploadAreaProps {
  label: string;
  hint: string;
  onPress: () => void;
}

export default function UploadArea({ label, hint, onPress }: UploadAreaProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={({ pressed }) => [layout.center, styles.area, pressed && layout.pressed]}
    >
      <Icon name="tray-arrow-up" size={26} color="accentText" />
      <AppText variant="bodyStrong" color="accentText" align="center">
        {label}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {hint}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  area: {
    gap: spacing.xxs,
    minHeight: 108,
    padding: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceLow,
  },
});
