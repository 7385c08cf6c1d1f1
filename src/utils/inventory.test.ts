import { createQuantitySchema, formatQuantityChange } from './inventory';

test.each([
  [' 12 ', 12],
  ['1,200', 1200],
  ['0', 0],
])('the quantity "%s" is read as %d', (text, expectedQuantity) => {
  expect(createQuantitySchema(0).parse(text)).toBe(expectedQuantity);
});

test.each(['', '1.5', '-3', 'ten'])('the quantity "%s" is refused', (text) => {
  expect(createQuantitySchema(0).safeParse(text).error.issues[0].message).toBe(
    'Enter a whole number, 0 or more.',
  );
});

test.each([
  [5, '+5'],
  [-5, '−5'],
  [0, 'No change'],
])('a change of %d reads "%s"', (change, expectedText) => {
  expect(formatQuantityChange(change)).toBe(expectedText);
});
