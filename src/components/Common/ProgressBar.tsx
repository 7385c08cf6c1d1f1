import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius } from '../../config/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  height?: number;
}

export default function ProgressBar({
  label,
  fraction,
  color = 'accent',
  trackColor = 'background',
  height = 8,
}: ProgressBarProps): ReactNode {
  const percentage = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.rounded, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.rounded,
          { width: `${percentage}%`, height, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: radius.full, overflow: 'hidden' } });
