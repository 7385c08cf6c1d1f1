import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import EmojiButton from './EmojiButton';
import { layout, spacing } from '../../config/theme';

const MODIFIERS_BY_LABEL = {
  Default: '',
  Light: '\u{1F3FB}',
  'Medium-light': '\u{1F3FC}',
  Medium: '\u{1F3FD}',
  'Medium-dark': '\u{1F3FE}',
  Dark: '\u{1F3FF}',
};

interface SkinToneBarProps {
  selectedModifier: string;
  onChange: (modifier: string) => void;
}

export default function SkinToneBar({ selectedModifier, onChange }: SkinToneBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {Object.entries(MODIFIERS_BY_LABEL).map(([label, modifier]) => (
        <EmojiButton
          key={label}
          emoji={`✋${modifier}`}
          label={`${label} skin tone`}
          isSelected={modifier === selectedModifier}
          onPress={() => onChange(modifier)}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingHorizontal: spacing.lg } });
