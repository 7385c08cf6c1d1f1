import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, layout, radius, spacing } from '../../config/theme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const QUICK_EMOJIS = ['👍', '❤️', '🎉', '👀', '✅'];

interface QuickReactionsProps {
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export default function QuickReactions({ onSelect, onOpenPicker }: QuickReactionsProps): ReactNode {
  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => (
        <Pressable
          key={emoji}
          role="button"
          aria-label={`React with ${emoji}`}
          onPress={() => onSelect(emoji)}
          style={getButtonStyle}
        >
          <AppText variant="title" allowFontScaling={false}>
            {emoji}
          </AppText>
        </Pressable>
      ))}
      <Pressable
        role="button"
        aria-label="More emoji"
        onPress={onOpenPicker}
        style={getButtonStyle}
      >
        <Icon name="emoticon-plus-outline" size={24} />
      </Pressable>
    </View>
  );
}

function getButtonStyle({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> {
  return [layout.center, styles.button, pressed && layout.pressed];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  button: {
    flex: 1,
    maxWidth: 52,
    aspectRatio: 1,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceRaised,
  },
});
