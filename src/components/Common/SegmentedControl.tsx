import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, layout, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '../../config/theme';
import { playHaptic } from '../../services/feedback';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleSelect(segment.value)}
            style={({ pressed }) => [styles.target, pressed && layout.pressed]}
          >
            <View style={[layout.center, styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                adjustsFontSizeToFit
              >
                {segment.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.lg, backgroundColor: colors.surfaceSunken },
  target: { flex: 1, minHeight: sizes.minTouchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, borderRadius: radius.md },
  selected: { backgroundColor: colors.surfaceRaised },
});
