import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';
import { layout, spacing } from '../../config/theme';

const TITLE_WIDTH_PERCENTAGES = [24, 36, 30, 28, 22, 38, 32, 26, 34];

export default function ListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {TITLE_WIDTH_PERCENTAGES.map((percentage) => (
        <View key={percentage} style={styles.row}>
          <SkeletonBlock width={40} height={40} isFaint />
          <View style={styles.lines}>
            <View style={layout.spreadRow}>
              <SkeletonBlock width={`${percentage}%`} height={12} />
              <SkeletonBlock width={28} height={10} isFaint />
            </View>
            <SkeletonBlock width={`${100 - percentage * 1.2}%`} height={10} isFaint />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 64,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: 10 },
});
