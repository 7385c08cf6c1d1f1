import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiButton from './EmojiButton';
import { layout, spacing } from '../../config/theme';

/** A skin tone is an index into this list. */
export const SKIN_TONE_SAMPLES = [
  { label: 'Default', emoji: '✋' },
  { label: 'Light', emoji: '✋🏻' },
  { label: 'Medium-light', emoji: '✋🏼' },
  { label: 'Medium', emoji: '✋🏽' },
  { label: 'Medium-dark', emoji: '✋🏾' },
  { label: 'Dark', emoji: '✋🏿' },
];

interface SkinToneBarProps {
  selectedTone: number;
  onChange: (skinTone: number) => void;
}

export default function SkinToneBar({ selectedTone, onChange }: SkinToneBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {SKIN_TONE_SAMPLES.map(({ label, emoji }, skinTone) => (
        <EmojiButton
          key={label}
          emoji={emoji}
          label={`${label} skin tone`}
          isSelected={skinTone === selectedTone}
          onPress={() => onChange(skinTone)}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingHorizontal: spacing.lg } });
