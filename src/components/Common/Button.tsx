import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { type ColorName, colors, radius, sizes, spacing } from '../../config/theme';
import type { IconName } from '../../types/icons';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', text: 'textInverse' },
  light: { fill: 'buttonLight', border: 'buttonLight', text: 'textInverse' },
  secondary: { fill: 'surfaceRaised', border: 'borderStrong', text: 'textPrimary' },
  success: { fill: 'success', border: 'success', text: 'textInverse' },
  danger: { fill: 'danger', border: 'danger', text: 'textInverse' },
  text: { fill: 'transparent', border: 'transparent', text: 'accentText' },
  warningText: { fill: 'transparent', border: 'transparent', text: 'warning' },
  dangerText: { fill: 'transparent', border: 'transparent', text: 'danger' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  /** For a button inside a row or banner. It keeps a 44-point touch target. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact,
  isLoading,
  isDisabled,
  maxFontScale,
  style,
}: ButtonProps): ReactNode {
  const { fill, border, text } = VARIANTS[variant];
  const isFilled = fill !== 'transparent';
  const textColor = isDisabled ? 'textMuted' : text;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? spacing.xs : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        isFilled ? isDisabled && styles.disabled : styles.unfilled,
        pressed && styles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[textColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={textColor} />}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  compact: { minHeight: 36, paddingHorizontal: spacing.lg },
  unfilled: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.surfaceLow, borderColor: colors.surfaceLow },
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  label: { flexShrink: 1 },
});
