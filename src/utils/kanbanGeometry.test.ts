import { findCardAtPoint, findDropTarget, getAutoScrollSpeed } from './kanbanGeometry';

const UNSCROLLED = { horizontal: 0, vertical: {} };
const geometry = {
  cardHeights: [[100, 120, 100], [100, 100, 100, 100], [], [100], [100]],
  source: { columnIndex: 0, cardIndex: 1 },
  boardWidth: 400,
  dropBarTop: 600,
  isReorderable: true,
};

describe('findDropTarget', () => {
  test.each([
    ['over the header', { x: 100, y: 10 }, UNSCROLLED, 0, 0],
    ['over its own position', { x: 100, y: 200 }, UNSCROLLED, 0, 1],
    ['below the last card of its own column', { x: 100, y: 500 }, UNSCROLLED, 0, 2],
    ['over the next column', { x: 350, y: 200 }, UNSCROLLED, 1, 1],
    [
      'over a column that is scrolled down',
      { x: 350, y: 60 },
      { horizontal: 0, vertical: { 1: 216 } },
      1,
      2,
    ],
    [
      'beside a column that is scrolled down',
      { x: 100, y: 60 },
      { horizontal: 0, vertical: { 1: 216 } },
      0,
      0,
    ],
    [
      'over an empty column of a scrolled board',
      { x: 100, y: 300 },
      { horizontal: 592, vertical: {} },
      2,
      0,
    ],
    ['beyond the last column', { x: 399, y: 60 }, { horizontal: 1184, vertical: {} }, 4, 0],
  ])('places a card %s', (_name, point, scroll, columnIndex, cardIndex) => {
    expect(findDropTarget(point, geometry, scroll)).toEqual({
      columnIndex,
      cardIndex,
      isOnBar: false,
    });
  });

  test('the bar targets the top of a column, whatever is scrolled', () => {
    expect(
      findDropTarget({ x: 390, y: 650 }, geometry, { horizontal: 296, vertical: { 4: 500 } }),
    ).toEqual({ columnIndex: 4, cardIndex: 0, isOnBar: true });
  });

  test('a board that cannot be reordered targets the top of a column', () => {
    expect(
      findDropTarget({ x: 350, y: 300 }, { ...geometry, isReorderable: false }, UNSCROLLED),
    ).toMatchObject({ columnIndex: 1, cardIndex: 0 });
  });

  test('the bar target of the source column keeps the position', () => {
    expect(findDropTarget({ x: 10, y: 650 }, geometry, UNSCROLLED)).toMatchObject(geometry.source);
  });
});

describe('findCardAtPoint', () => {
  test('accounts for both scroll offsets', () => {
    expect(
      findCardAtPoint({ x: 100, y: 60 }, geometry.cardHeights, {
        horizontal: 296,
        vertical: { 1: 330 },
      }),
    ).toEqual({ columnIndex: 1, cardIndex: 3 });
  });

  test.each([
    ['header', 20],
    ['space below the cards', 500],
  ])('finds nothing in the %s', (_name, y) => {
    expect(findCardAtPoint({ x: 100, y }, geometry.cardHeights, UNSCROLLED)).toBeNull();
  });
});

test.each([
  [-30, -1],
  [20, -0.5],
  [200, 0],
  [380, 0.5],
  [450, 1],
])('the auto-scroll speed at %d of 400 is %d', (position, expectedSpeed) => {
  expect(getAutoScrollSpeed(position, 0, 400)).toBe(expectedSpeed);
});
