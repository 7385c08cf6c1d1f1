import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { colors, layout, radius, sizes, spacing } from '../../config/theme';
import { playHaptic } from '../../services/feedback';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  leading?: ReactNode;
  count?: number;
  isSelected?: boolean;
  /** Shows that the chip opens a list of options. */
  hasMenu?: boolean;
}

export default function Chip({
  label,
  onPress,
  accessibilityLabel,
  leading,
  count,
  isSelected = false,
  hasMenu,
}: ChipProps): ReactNode {
  const textColor = isSelected ? 'textPrimary' : 'textSecondary';

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label}, ${count}`)}
      aria-selected={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, pressed && layout.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected, hasMenu && styles.menuChip]}>
        {leading}
        <AppText
          variant="label"
          weight="medium"
          color={textColor}
          numberOfLines={1}
          style={layout.shrink}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" color="textSecondary">
            {count.toLocaleString()}
          </AppText>
        )}
        {hasMenu && <Icon name="chevron-down" size={16} color={textColor} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.minTouchTarget, maxWidth: 240 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.minTouchTarget,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  menuChip: { paddingRight: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
});
