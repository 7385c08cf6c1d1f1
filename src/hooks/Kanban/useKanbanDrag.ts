import { useCallback, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';

import { motion } from '../../config/theme';
import { playHaptic } from '../../services/feedback';
import type { KanbanColumnData, KanbanItem, KanbanMove } from '../../types/kanban';
import {
  type DragGeometry,
  DROP_BAR_HEIGHT,
  type DropTarget,
  ESTIMATED_CARD_HEIGHT,
  findCardAtPoint,
  findDropTarget,
  getCardOrigin,
  isSameTarget,
  type Point,
  type ScrollOffsets,
} from '../../utils/kanbanGeometry';

const MIN_DRAG_DISTANCE = 10;
const DROP_SPRING = { damping: 22, stiffness: 260, mass: 1, overshootClamping: true };

export interface Drag<Card extends KanbanItem, ColumnId extends string> {
  card: Card;
  cardHeight: number;
  /** The columns as they were at the start, so that live changes do not disturb the drag. */
  columns: readonly KanbanColumnData<Card, ColumnId>[];
  geometry: DragGeometry;
  /** The board's top left corner in the window. */
  boardOrigin: Point;
  /** The pointer's distance from the card's top left corner. */
  grabOffset: Point;
  target: DropTarget;
  /** Where the card settles. Null until it is released. */
  dropOrigin: Point | null;
}

export interface KanbanDrag<Card extends KanbanItem, ColumnId extends string> {
  drag: Drag<Card, ColumnId> | null;
  gesture: PanGesture;
  pointer: SharedValue<Point>;
  scrollOffsets: SharedValue<ScrollOffsets>;
  dropProgress: SharedValue<number>;
  setCardHeight: (cardId: string, height: number) => void;
}

/**
 * One gesture serves the whole board, because a card's own would end when its row is unmounted.
 * The pointer stays on the UI thread: React renders only when the drop target changes.
 */
export function useKanbanDrag<Card extends KanbanItem, ColumnId extends string>(
  columns: readonly KanbanColumnData<Card, ColumnId>[],
  isReorderable: boolean,
  onMoveCard: ((move: KanbanMove<Card, ColumnId>) => void) | undefined,
): KanbanDrag<Card, ColumnId> {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // A store, since a release can arrive before React has rendered the start.
  const [dragStore] = useState(() => createStore<Drag<Card, ColumnId> | null>(() => null));
  const drag = useStore(dragStore);
  const [heightsByCardId] = useState(() => new Map<string, number>());
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const scrollOffsets = useSharedValue<ScrollOffsets>({ horizontal: 0, vertical: {} });
  const dropProgress = useSharedValue(0);

  function getCardHeight({ id }: Card): number {
    return heightsByCardId.get(id) ?? ESTIMATED_CARD_HEIGHT;
  }

  function endDrag(): void {
    dragStore.setState(null);
  }

  function startDrag(point: Point, boardOrigin: Point): void {
    const cardHeights = columns.map(({ cards }) => cards.map(getCardHeight));
    const source = findCardAtPoint(point, cardHeights, scrollOffsets.get());
    const card = source && columns[source.columnIndex]?.cards[source.cardIndex];
    if (!source || !card) {
      return;
    }
    const dropBarTop = frame.height - insets.bottom - DROP_BAR_HEIGHT - boardOrigin.y;
    const geometry = { cardHeights, source, boardWidth: frame.width, dropBarTop, isReorderable };
    const cardOrigin = getCardOrigin(source, geometry, scrollOffsets.get());
    const grabOffset = { x: point.x - cardOrigin.x, y: point.y - cardOrigin.y };
    playHaptic('longPress');
    dropProgress.set(0);
    dragStore.setState({
      card,
      cardHeight: getCardHeight(card),
      columns,
      geometry,
      boardOrigin,
      grabOffset,
      target: { ...source, isOnBar: false },
      dropOrigin: null,
    });
  }

  function changeTarget(target: DropTarget): void {
    if (dragStore.getState()?.dropOrigin === null) {
      playHaptic('selection');
      dragStore.setState({ target });
    }
  }

  /** Without `point`, the card returns to its source. */
  function releaseCard(point: Point | null): void {
    const currentDrag = dragStore.getState();
    if (currentDrag?.dropOrigin !== null) {
      return;
    }
    const { geometry } = currentDrag;
    const target = point
      ? findDropTarget(point, geometry, scrollOffsets.get())
      : { ...geometry.source, isOnBar: false };
    const move = buildMove(currentDrag, target);
    playHaptic('drop');
    dragStore.setState({
      target,
      dropOrigin: getCardOrigin(target, geometry, scrollOffsets.get()),
    });
    dropProgress.set(
      withSpring(1, DROP_SPRING, (isFinished) => isFinished && scheduleOnRN(endDrag)),
    );
    if (move) {
      onMoveCard?.(move);
    }
  }

  // The bar can appear under a resting finger, which must not count as choosing its target.
  const hasMoved = useSharedValue(false);
  const activeGeometry = drag?.dropOrigin === null ? drag.geometry : null;
  const shownTarget = drag?.target ?? null;
  useAnimatedReaction(
    () =>
      activeGeometry && hasMoved.get()
        ? findDropTarget(pointer.get(), activeGeometry, scrollOffsets.get())
        : null,
    (target, previousTarget) => {
      if (target && !isSameTarget(target, previousTarget ?? shownTarget)) {
        scheduleOnRN(changeTarget, target);
      }
    },
  );

  const gesture = Gesture.Pan()
    .withTestId('kanban-drag')
    .enabled(onMoveCard !== undefined)
    .maxPointers(1)
    .activateAfterLongPress(motion.longPressDelay)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      hasMoved.set(false);
      pointer.set({ x, y });
      scheduleOnRN(startDrag, { x, y }, { x: absoluteX - x, y: absoluteY - y });
    })
    .onUpdate(({ x, y, translationX, translationY }) => {
      hasMoved.set(hasMoved.get() || Math.hypot(translationX, translationY) > MIN_DRAG_DISTANCE);
      pointer.set({ x, y });
    })
    .onEnd((_event, isCompleted) =>
      scheduleOnRN(releaseCard, isCompleted && hasMoved.get() ? pointer.get() : null),
    );

  const setCardHeight = useCallback(
    (cardId: string, height: number) => void heightsByCardId.set(cardId, height),
    [heightsByCardId],
  );

  return { drag, gesture, pointer, scrollOffsets, dropProgress, setCardHeight };
}

/** Returns null if `target` is the card's own position. */
function buildMove<Card extends KanbanItem, ColumnId extends string>(
  { card, columns, geometry: { source } }: Drag<Card, ColumnId>,
  { columnIndex, cardIndex }: DropTarget,
): KanbanMove<Card, ColumnId> | null {
  const column = columns[columnIndex];
  if (!column || (columnIndex === source.columnIndex && cardIndex === source.cardIndex)) {
    return null;
  }
  const previousCard = column.cards.filter(({ id }) => id !== card.id)[cardIndex - 1];
  return { card, toColumnId: column.id, previousCardId: previousCard?.id ?? null };
}
