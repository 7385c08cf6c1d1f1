import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius } from '../../config/theme';
import AppText from '../Common/AppText';

interface LegendItemProps {
  label: string;
  color: ColorName;
}

export default function LegendItem({ label, color }: LegendItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
