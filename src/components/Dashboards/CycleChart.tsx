import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { ProjectOutput } from '../../api/generated';
import { colors, layout, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { abbreviateCycleName } from '../../utils/figures';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';

interface CycleChartProps {
  project: ProjectOutput;
  barHeight: number;
}

export default function CycleChart({
  project: { id: projectId, cycles },
  barHeight,
}: CycleChartProps): ReactNode {
  const navigation = useAppNavigation();
  const maxCount = Math.max(1, ...cycles.map(({ doneTicketCount }) => doneTicketCount));
  return (
    <View style={styles.columns}>
      {cycles.map(({ id, name, doneTicketCount }, index) => {
        const isLatest = index === cycles.length - 1;
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={`${name}: ${formatCount(doneTicketCount, 'ticket')} done`}
            onPress={() => navigation.navigate('CycleProgress', { projectId, cycleId: id })}
            style={({ pressed }) => [styles.column, pressed && layout.pressed]}
          >
            <AppText
              variant="micro"
              weight={isLatest ? 'semibold' : 'medium'}
              color={isLatest ? 'textPrimary' : 'textMuted'}
            >
              {doneTicketCount}
            </AppText>
            <View
              style={[
                styles.bar,
                isLatest && styles.latestBar,
                { height: (barHeight * doneTicketCount) / maxCount },
              ]}
            />
            <AppText
              variant="micro"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {abbreviateCycleName(name)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.minTouchTarget,
  },
  bar: {
    width: '68%',
    maxWidth: 40,
    minHeight: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.chartMuted,
  },
  latestBar: { backgroundColor: colors.accent },
});
