import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors, motion, spacing } from '../../config/theme';

export interface PressableRowProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The geometry and pressed state of a list row. Without a press handler it is static. */
export default function PressableRow({ style, ...pressableProps }: PressableRowProps): ReactNode {
  const isInteractive = Boolean(pressableProps.onPress ?? pressableProps.onLongPress);
  return (
    <Pressable
      role={isInteractive ? 'button' : undefined}
      accessible={isInteractive}
      delayLongPress={motion.longPressDelay}
      style={({ pressed }) => [styles.row, style, pressed && isInteractive && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfaceLow },
});
