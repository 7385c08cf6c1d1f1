import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { type ColorName, layout, spacing } from '../../config/theme';
import AppText from '../Common/AppText';

interface LabeledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  align?: 'right';
  isLarge?: boolean;
  onPress?: () => void;
}

export default function LabeledValue({
  label,
  value,
  color,
  align,
  isLarge,
  onPress,
}: LabeledValueProps): ReactNode {
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={`${label}: ${value}`}
      hitSlop={spacing.sm}
      style={({ pressed }) => [
        styles.fact,
        align && styles.rightAligned,
        pressed && onPress && layout.pressed,
      ]}
      onPress={onPress}
    >
      <AppText variant="caption" color="textMuted" align={align}>
        {label}
      </AppText>
      <AppText
        variant={isLarge ? 'title' : 'bodyMedium'}
        color={onPress ? 'accentText' : color}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, gap: spacing.xxs },
  rightAligned: { marginLeft: 'auto' },
});
