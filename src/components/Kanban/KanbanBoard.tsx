import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import DraggedCard from './DraggedCard';
import DropTargetBar from './DropTargetBar';
import KanbanColumn from './KanbanColumn';
import MoveCardSheet from './MoveCardSheet';
import { kanbanStyles } from './styles/kanbanStyles';
import { layout } from '../../config/theme';
import { useAutoScroll } from '../../hooks/Kanban/useAutoScroll';
import { useKanbanDrag } from '../../hooks/Kanban/useKanbanDrag';
import type {
  KanbanCardOptions,
  KanbanColumnData,
  KanbanItem,
  KanbanMove,
} from '../../types/kanban';
import {
  BOARD_PADDING,
  COLUMN_GAP,
  COLUMN_INTERVAL,
  getAutoScrollSpeed,
} from '../../utils/kanbanGeometry';

interface KanbanBoardProps<
  Card extends KanbanItem,
  ColumnId extends string,
> extends KanbanCardOptions<Card> {
  columns: readonly KanbanColumnData<Card, ColumnId>[];
  /** Completes "Release to move … to Done". */
  getCardName: (card: Card) => string;
  /** Shown in a column without cards. */
  emptyLabel: string;
  /** False where the server orders a column, so that a card can only go to the top of another. */
  isReorderable?: boolean;
  initialColumnIndex?: number;
  /** Show the move in `columns` at once. Without this handler the board is read-only. */
  onMoveCard?: (move: KanbanMove<Card, ColumnId>) => void;
  onVisibleColumnChange?: (columnIndex: number) => void;
  onRefresh?: () => Promise<unknown>;
}

/** Fills the screen's width and its remaining height. */
export default function KanbanBoard<Card extends KanbanItem, ColumnId extends string>({
  columns,
  getCardName,
  isReorderable = true,
  initialColumnIndex = 0,
  onMoveCard,
  onVisibleColumnChange,
  ...columnProps
}: KanbanBoardProps<Card, ColumnId>): ReactNode {
  const { drag, gesture, pointer, scrollOffsets, dropProgress, setCardHeight } = useKanbanDrag(
    columns,
    isReorderable,
    onMoveCard,
  );
  const [cardToMove, setCardToMove] = useState<Card | null>(null);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hasInitialOffset = useRef(false);
  const { width } = useSafeAreaFrame();
  const maxOffset = Math.max(
    columns.length * COLUMN_INTERVAL - COLUMN_GAP + 2 * BOARD_PADDING - width,
    0,
  );

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const { horizontal, vertical } = scrollOffsets.get();
    const columnIndex = Math.round(contentOffset.x / COLUMN_INTERVAL);
    scrollOffsets.set({ horizontal: contentOffset.x, vertical });
    if (onVisibleColumnChange && columnIndex !== Math.round(horizontal / COLUMN_INTERVAL)) {
      scheduleOnRN(onVisibleColumnChange, columnIndex);
    }
  });

  useAutoScroll(drag?.dropOrigin === null && !drag.target.isOnBar, (maxDistance) => {
    'worklet';
    const distance = maxDistance * getAutoScrollSpeed(pointer.get().x, 0, width);
    if (distance !== 0) {
      scrollTo(scrollRef, clamp(scrollOffsets.get().horizontal + distance, 0, maxOffset), 0, false);
    }
  });

  // Auto-scroll stops anywhere, so the column that received the card is aligned after the drop.
  const dropColumnIndex = drag?.dropOrigin && !drag.target.isOnBar ? drag.target.columnIndex : null;
  useEffect(() => {
    const scrollView = scrollRef.current;
    return dropColumnIndex === null
      ? undefined
      : () => scrollView?.scrollTo({ x: dropColumnIndex * COLUMN_INTERVAL });
  }, [dropColumnIndex, scrollRef]);

  function handleContentSizeChange(): void {
    if (!hasInitialOffset.current) {
      hasInitialOffset.current = true;
      scrollRef.current?.scrollTo({ x: initialColumnIndex * COLUMN_INTERVAL, animated: false });
    }
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={layout.fill}>
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            scrollEnabled={!drag}
            snapToInterval={drag ? undefined : COLUMN_INTERVAL}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={kanbanStyles.columns}
            onScroll={handleScroll}
            onContentSizeChange={handleContentSizeChange}
          >
            {(drag?.columns ?? columns).map((column, index) => (
              <KanbanColumn
                key={column.id}
                {...columnProps}
                column={column}
                columnIndex={index}
                drag={drag}
                pointer={pointer}
                scrollOffsets={scrollOffsets}
                onMeasureCard={setCardHeight}
                onRequestMove={onMoveCard && setCardToMove}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      {drag && (
        <Portal>
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <DraggedCard drag={drag} pointer={pointer} dropProgress={dropProgress}>
              {columnProps.renderCard(drag.card)}
            </DraggedCard>
            <DropTargetBar
              columns={drag.columns}
              cardName={getCardName(drag.card)}
              sourceIndex={drag.geometry.source.columnIndex}
              targetIndex={drag.target.columnIndex}
            />
          </View>
        </Portal>
      )}
      {cardToMove && onMoveCard && (
        <MoveCardSheet
          card={cardToMove}
          cardName={getCardName(cardToMove)}
          columns={columns}
          isReorderable={isReorderable}
          onMoveCard={onMoveCard}
          onClose={() => setCardToMove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
