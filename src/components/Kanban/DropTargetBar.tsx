import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, MAX_BAR_FONT_SCALE, radius, spacing } from '../../config/theme';
import type { KanbanColumnData, KanbanItem } from '../../types/kanban';
import { DROP_BAR_HEIGHT } from '../../utils/kanbanGeometry';
import AppText from '../Common/AppText';

interface DropTargetBarProps {
  columns: readonly KanbanColumnData<KanbanItem, string>[];
  cardName: string;
  sourceIndex: number;
  targetIndex: number;
}

/** Covers the tab bar during a drag, so that every column is one gesture away. */
export default function DropTargetBar({
  columns,
  cardName,
  sourceIndex,
  targetIndex,
}: DropTargetBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { height: DROP_BAR_HEIGHT + bottom, paddingBottom: bottom + 6 }]}>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {targetIndex === sourceIndex ? (
          `Drag ${cardName} to reorder or move it`
        ) : (
          <>
            Release to move {cardName} to{' '}
            <AppText variant="label" weight="semibold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {columns[targetIndex]?.title}
            </AppText>
          </>
        )}
      </AppText>
      <View style={styles.targets}>
        {columns.map(({ id, title, renderIcon }, index) => (
          <View
            key={id}
            style={[layout.center, styles.target, index === targetIndex && styles.activeTarget]}
          >
            {renderIcon?.(20)}
            <AppText
              variant="micro"
              color={index === targetIndex ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  targets: { flexDirection: 'row', gap: spacing.xs },
  target: {
    flex: 1,
    gap: 6,
    height: 72,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chartMuted,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  activeTarget: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
});
