import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Figure } from '../../api/generated';
import { layout, sizes, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { FIGURES } from '../../utils/figures';
import type { Period } from '../../utils/periods';

export interface FigureButtonProps {
  figure: Figure;
  period: Period;
  value: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Opens the rows behind a figure. */
export default function FigureButton({
  figure,
  period,
  value,
  children,
  style,
}: FigureButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${FIGURES[figure].label}: ${value}`}
      onPress={() => navigation.navigate('FigureRows', { figure, period })}
      style={({ pressed }) => [styles.button, style, pressed && layout.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    gap: spacing.xxs,
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
  },
});
