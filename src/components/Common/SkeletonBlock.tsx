import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radius } from '../../config/theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  isFaint?: boolean;
}

export default function SkeletonBlock({ width, height, isFaint }: SkeletonBlockProps): ReactNode {
  return <View style={[styles.block, isFaint && styles.faint, { width, height }]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.lg, backgroundColor: colors.skeleton },
  faint: { opacity: 0.6 },
});
