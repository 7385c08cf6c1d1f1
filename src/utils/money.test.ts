import { calculateTotals, formatMoney, getCurrencySymbol } from './money';
import vectors from '../../tests/vectors/totals.json';

test.each(vectors)('totals match the shared vector: $name', ({ lines, subtotal, tax, total }) => {
  const pricedLines = lines.map(([quantity, unitPrice, taxPct]) => ({
    quantity,
    unitPrice,
    taxPct,
  }));

  expect(calculateTotals(pricedLines)).toEqual({ subtotal, tax, total });
});

test('the largest amount keeps its cents when formatted', () => {
  expect(formatMoney('999999999999.99', 'USD')).toBe('$999,999,999,999.99');
});

test('a currency symbol has no digits', () => {
  expect(['USD', 'EUR', 'CHF'].map(getCurrencySymbol)).toEqual(['$', '€', 'CHF']);
});
