import { amountSchema, parseDecimal, positiveAmountSchema } from './decimalInput';

test.each([
  ['1,5', ',', '1.5'],
  ['123,00', ',', '123'],
  ['1.234,56', ',', '1234.56'],
  ['1.234,56', '.', '1234.56'],
  ['1,234.56', ',', '1234.56'],
  ['1,500', '.', '1500'],
  ['1,500', ',', '1.5'],
  ['9.975', '.', '9.975'],
  ['0,125', '.', '0.125'],
  ['1.234.567', '.', '1234567'],
  ['1,23,456.70', '.', '123456.7'],
  ['1\u202f234,56\u00a0€', ',', '1234.56'],
  ['CHF 1’234.50', '.', '1234.5'],
  [' $2,500.00 ', '.', '2500'],
  ['19%', '.', '19'],
  ['.5', '.', '0.5'],
  ['5.', '.', '5'],
  ['١٢٣٫٥', '.', '123.5'],
  ['１２３', '.', '123'],
])('"%s" with the decimal separator "%s" is %s', (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

test.each(['1,2,3', '1.2.3', '1,234,5', '12 34', '5k', '1e3', '-5', '(5)', '.', ''])(
  '"%s" is no number',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  ['', 'This is required.'],
  ['1,2,3', 'Enter a number, like 12.50.'],
  ['-1', 'This can’t be negative.'],
  ['1.005', 'Use 2 decimals or fewer.'],
  ['1000000000000', 'This number is too large.'],
])('the amount "%s" is refused with its cause', (text, expectedMessage) => {
  expect(amountSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test('a positive amount is not zero', () => {
  expect(positiveAmountSchema.safeParse('0.00').error.issues[0].message).toBe('Enter more than 0.');
});
