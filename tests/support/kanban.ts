import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  BOARD_PADDING,
  CARD_GAP,
  COLUMN_HEADER_HEIGHT,
  COLUMN_INTERVAL,
  DROP_BAR_HEIGHT,
  ESTIMATED_CARD_HEIGHT,
} from '../../src/utils/kanbanGeometry';

// The size of the mocked safe area frame.
const FRAME = { width: 320, height: 640 };
const BOARD_TOP = 150;

/** Returns the centre of a card on a board that is not scrolled. */
export function getCardPoint(columnIndex, cardIndex) {
  return {
    x: BOARD_PADDING + (columnIndex + 0.5) * COLUMN_INTERVAL,
    y: COLUMN_HEADER_HEIGHT + (cardIndex + 0.5) * (ESTIMATED_CARD_HEIGHT + CARD_GAP),
  };
}

/** Returns the centre of a column's target on the drop bar. */
export function getDropBarPoint(columnIndex, columnCount = 5) {
  return {
    x: ((columnIndex + 0.5) / columnCount) * FRAME.width,
    y: FRAME.height - BOARD_TOP - DROP_BAR_HEIGHT / 2,
  };
}

function createPanEvent(start, { x, y }) {
  return {
    x,
    y,
    absoluteX: x,
    absoluteY: y + BOARD_TOP,
    translationX: x - start.x,
    translationY: y - start.y,
  };
}

/** Starts a drag and keeps it going, which `fireGestureHandler` cannot do. */
export function holdCard(start) {
  const getHandlers = () => getByGestureTestId('kanban-drag').handlers;
  getHandlers().onStart(createPanEvent(start, start));
  return {
    moveTo: (point) => getHandlers().onUpdate(createPanEvent(start, point)),
    release: () => getHandlers().onEnd({}, true),
  };
}

/** Long-presses the Kanban board at `start`, drags to `end` and releases. */
export function dragCard(start, end) {
  const createEvent = (state, point) => ({ state, ...createPanEvent(start, point) });
  fireGestureHandler(getByGestureTestId('kanban-drag'), [
    createEvent(State.BEGAN, start),
    createEvent(State.ACTIVE, start),
    createEvent(State.ACTIVE, end),
    createEvent(State.END, end),
  ]);
}
