import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import Icon from './Icon';
import { colors, layout, radius, spacing } from '../../config/theme';

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
}

export default function FloatingActionButton({
  label,
  onPress,
}: FloatingActionButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [layout.center, styles.button, pressed && layout.pressed]}
    >
      <Icon name="plus" size={26} color="textInverse" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 52,
    height: 52,
    borderRadius: radius.xl,
    backgroundColor: colors.accent,
  },
});
