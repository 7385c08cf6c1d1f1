import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorName, layout, sizes } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import AppText from '../Common/AppText';
import ProgressBar from '../Common/ProgressBar';

interface BarRowProps {
  label: string;
  value: string;
  /** Without it the row has no bar. */
  fraction?: number;
  color?: ColorName;
  onPress?: () => void;
}

export default function BarRow({ label, value, fraction, color, onPress }: BarRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && onPress && layout.pressed]}
    >
      <View style={[layout.spreadRow, isLargeText && styles.wrappedTexts]}>
        <AppText numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
        <AppText variant="label" weight="semibold" color="textSecondary" isTabular>
          {value}
        </AppText>
      </View>
      {fraction !== undefined && (
        <ProgressBar label={label} fraction={fraction} color={color} height={6} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  wrappedTexts: { flexWrap: 'wrap', rowGap: 0 },
  row: { justifyContent: 'center', gap: 6, minHeight: sizes.minTouchTarget },
});
