import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing, MAX_BAR_FONT_SCALE } from '../../config/theme';
import type { IconName } from '../../types/icons';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const FILLS = { on: colors.buttonLight, off: colors.background, danger: colors.danger };

interface CallControlProps {
  icon: IconName;
  label: string;
  variant: keyof typeof FILLS;
  isDisabled?: boolean;
  onPress: () => void;
}

export default function CallControl({
  icon,
  label,
  variant,
  isDisabled,
  onPress,
}: CallControlProps): ReactNode {
  const iconColor = variant === 'off' ? 'textPrimary' : 'textInverse';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.control, pressed && layout.pressed]}
    >
      <View
        style={[
          layout.center,
          styles.button,
          { backgroundColor: isDisabled ? colors.surfaceLow : FILLS[variant] },
        ]}
      >
        <Icon name={icon} size={26} color={isDisabled ? 'chartMuted' : iconColor} />
      </View>
      <AppText
        variant="caption"
        weight="medium"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  button: { width: 64, height: 56, borderRadius: radius.xl },
});
