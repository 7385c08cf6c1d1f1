import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, layout, radius, sizes } from '../../config/theme';
import AppText from '../Common/AppText';

interface EmojiButtonProps {
  emoji: string;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function EmojiButton({
  emoji,
  label,
  isSelected,
  onPress,
  style,
}: EmojiButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.center,
        styles.button,
        isSelected && styles.selected,
        pressed && layout.pressed,
        style,
      ]}
    >
      <AppText allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.minTouchTarget,
    minHeight: sizes.minTouchTarget,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.borderStrong },
  emoji: { fontSize: 26, lineHeight: 34 },
});
