import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { kanbanStyles } from './styles/kanbanStyles';
import { colors } from '../../config/theme';
import type { Drag, KanbanDrag } from '../../hooks/Kanban/useKanbanDrag';
import type { KanbanItem } from '../../types/kanban';

const ROTATION_DEGREES = -2;

interface DraggedCardProps extends Pick<
  KanbanDrag<KanbanItem, string>,
  'pointer' | 'dropProgress'
> {
  drag: Drag<KanbanItem, string>;
  children: ReactNode;
}

export default function DraggedCard({
  drag,
  pointer,
  dropProgress,
  children,
}: DraggedCardProps): ReactNode {
  const { boardOrigin, grabOffset, dropOrigin } = drag;
  // Over the drop bar the card rests above it, where it stays visible and hides no target.
  const maxTop = drag.geometry.dropBarTop - drag.cardHeight / 2;
  const positionStyle = useAnimatedStyle(() => {
    const progress = dropProgress.get();
    const start = {
      x: pointer.get().x - grabOffset.x,
      y: Math.min(pointer.get().y - grabOffset.y, maxTop),
    };
    const end = dropOrigin ?? start;
    return {
      transform: [
        { translateX: boardOrigin.x + interpolate(progress, [0, 1], [start.x, end.x]) },
        { translateY: boardOrigin.y + interpolate(progress, [0, 1], [start.y, end.y]) },
        { rotate: `${ROTATION_DEGREES * (1 - progress)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[kanbanStyles.card, styles.card, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  },
});
