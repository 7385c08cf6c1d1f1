import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../../config/theme';
import Logo from '../Common/Logo';

const MARKER_POSITIONS = ['40%', '66%', '20%', '76%'] as const;

/** The logo, whose strokes run on as lanes to the edge of the screen. */
export default function LaneGraphic(): ReactNode {
  return (
    <View aria-hidden style={styles.graphic}>
      <Logo size={64} />
      <View style={styles.lanes}>
        {MARKER_POSITIONS.map((width) => (
          <View key={width} style={layout.row}>
            <View style={[styles.lane, { width }]} />
            <View style={[styles.lane, styles.marker]} />
            <View style={[styles.lane, layout.fill]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graphic: { flexDirection: 'row', gap: spacing.sm, marginRight: -spacing.xl, overflow: 'hidden' },
  lanes: { flex: 1, justifyContent: 'space-between', marginRight: -spacing.sm },
  lane: { height: 10, borderRadius: radius.full, backgroundColor: colors.surfaceRaised },
  marker: { width: 10, backgroundColor: colors.chartMuted },
});
