// A drag calls the worklets here on the UI thread.

export const COLUMN_WIDTH = 288;
export const COLUMN_GAP = 8;
export const COLUMN_INTERVAL = COLUMN_WIDTH + COLUMN_GAP;
export const COLUMN_HEADER_HEIGHT = 44;
export const COLUMN_PADDING = 8;
export const BOARD_PADDING = 16;
export const CARD_WIDTH = COLUMN_WIDTH - 2 * COLUMN_PADDING;
export const CARD_GAP = 8;
export const ESTIMATED_CARD_HEIGHT = 98;
export const DROP_BAR_HEIGHT = 126;

const AUTO_SCROLL_EDGE = 40;

export interface Point {
  x: number;
  y: number;
}

export interface CardPosition {
  columnIndex: number;
  cardIndex: number;
}

/** `cardIndex` counts the column's cards without the dragged one. */
export interface DropTarget extends CardPosition {
  isOnBar: boolean;
}

export interface ScrollOffsets {
  horizontal: number;
  vertical: Record<number, number>;
}

/** What stays constant during one drag. Points are relative to the board's top left corner. */
export interface DragGeometry {
  /** By column, then by card. */
  cardHeights: number[][];
  source: CardPosition;
  boardWidth: number;
  dropBarTop: number;
  isReorderable: boolean;
}

function clampIndex(value: number, count: number): number {
  'worklet';
  return Math.min(Math.max(Math.floor(value), 0), count - 1);
}

/** Returns the index of the card at `offset` in a column, or the card count below the last one. */
function findCardIndex(heights: number[], offset: number): number {
  'worklet';
  let bottom = 0;
  const index = heights.findIndex((height) => {
    bottom += height + CARD_GAP;
    return offset < bottom;
  });
  return index === -1 ? heights.length : index;
}

function getColumnOffset(point: Point, scroll: ScrollOffsets): number {
  'worklet';
  return (point.x + scroll.horizontal - BOARD_PADDING + COLUMN_GAP / 2) / COLUMN_INTERVAL;
}

function getListOffset(point: Point, scroll: ScrollOffsets, columnIndex: number): number {
  'worklet';
  return Math.max(point.y - COLUMN_HEADER_HEIGHT, 0) + (scroll.vertical[columnIndex] ?? 0);
}

function getRemainingHeights({ cardHeights, source }: DragGeometry, columnIndex: number): number[] {
  'worklet';
  return (cardHeights[columnIndex] ?? []).filter(
    (_height, index) => columnIndex !== source.columnIndex || index !== source.cardIndex,
  );
}

export function findCardAtPoint(
  point: Point,
  cardHeights: number[][],
  scroll: ScrollOffsets,
): CardPosition | null {
  const columnIndex = Math.floor(getColumnOffset(point, scroll));
  const heights = cardHeights[columnIndex] ?? [];
  const cardIndex = findCardIndex(heights, getListOffset(point, scroll, columnIndex));
  return point.y >= COLUMN_HEADER_HEIGHT && cardIndex < heights.length
    ? { columnIndex, cardIndex }
    : null;
}

export function findDropTarget(
  point: Point,
  geometry: DragGeometry,
  scroll: ScrollOffsets,
): DropTarget {
  'worklet';
  const { cardHeights, source, boardWidth, dropBarTop, isReorderable } = geometry;
  const columnCount = cardHeights.length;
  const isOnBar = point.y >= dropBarTop;
  const columnIndex = clampIndex(
    isOnBar ? (point.x / boardWidth) * columnCount : getColumnOffset(point, scroll),
    columnCount,
  );
  if (isOnBar || !isReorderable) {
    return {
      columnIndex,
      cardIndex: columnIndex === source.columnIndex ? source.cardIndex : 0,
      isOnBar,
    };
  }
  const cardIndex = findCardIndex(
    getRemainingHeights(geometry, columnIndex),
    getListOffset(point, scroll, columnIndex),
  );
  return { columnIndex, cardIndex, isOnBar };
}

export function isSameTarget(first: DropTarget, second: DropTarget | null): boolean {
  'worklet';
  return (
    first.columnIndex === second?.columnIndex &&
    first.cardIndex === second.cardIndex &&
    first.isOnBar === second.isOnBar
  );
}

/** Returns the top left corner that the dragged card has at `position`. */
export function getCardOrigin(
  { columnIndex, cardIndex }: CardPosition,
  geometry: DragGeometry,
  scroll: ScrollOffsets,
): Point {
  const heightAbove = getRemainingHeights(geometry, columnIndex)
    .slice(0, cardIndex)
    .reduce((sum, height) => sum + height + CARD_GAP, 0);
  return {
    x: BOARD_PADDING + columnIndex * COLUMN_INTERVAL + COLUMN_PADDING - scroll.horizontal,
    y: COLUMN_HEADER_HEIGHT + heightAbove - (scroll.vertical[columnIndex] ?? 0),
  };
}

/** Returns a speed from -1 at `start` to 1 at `end`, and 0 away from both edges. */
export function getAutoScrollSpeed(position: number, start: number, end: number): number {
  'worklet';
  const depth =
    Math.max(position - (end - AUTO_SCROLL_EDGE), 0) -
    Math.max(start + AUTO_SCROLL_EDGE - position, 0);
  return Math.min(Math.max(depth / AUTO_SCROLL_EDGE, -1), 1);
}
