import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, layout, MAX_BAR_FONT_SCALE, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import AppText from '../Common/AppText';

interface LabeledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  align?: 'right';
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export default function LabeledValue({
  label,
  value,
  color,
  align,
  isLarge,
  style,
  onPress,
}: LabeledValueProps): ReactNode {
  // With large text, `AmountCard` gives each of its values a row.
  const textAlign = useIsLargeText() && !isLarge ? undefined : align;
  const maxFontScale = isLarge ? MAX_BAR_FONT_SCALE : undefined;
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={`${label}: ${value}`}
      hitSlop={spacing.sm}
      style={({ pressed }) => [styles.fact, style, pressed && onPress && layout.pressed]}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        color="textMuted"
        align={textAlign}
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </AppText>
      <AppText
        variant={isLarge ? 'title' : 'bodyMedium'}
        color={onPress ? 'accentText' : color}
        align={textAlign}
        maxFontSizeMultiplier={maxFontScale}
        numberOfLines={1}
        adjustsFontSizeToFit={isLarge}
      >
        {value}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fact: { gap: spacing.xxs },
});
