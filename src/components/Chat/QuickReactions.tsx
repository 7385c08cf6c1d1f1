import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../../config/theme';
import Icon from '../Common/Icon';
import EmojiButton from '../Emojis/EmojiButton';

const QUICK_EMOJIS = ['👍', '❤️', '🎉', '👀', '✅'];

interface QuickReactionsProps {
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export default function QuickReactions({ onSelect, onOpenPicker }: QuickReactionsProps): ReactNode {
  return (
    <View style={styles.row}>
      {QUICK_EMOJIS.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={`React with ${emoji}`}
          onPress={() => onSelect(emoji)}
          style={styles.button}
        />
      ))}
      <Pressable
        role="button"
        aria-label="More emoji"
        onPress={onOpenPicker}
        style={({ pressed }) => [layout.center, styles.button, pressed && layout.pressed]}
      >
        <Icon name="emoticon-plus-outline" size={24} />
      </Pressable>
    </View>
  );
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
