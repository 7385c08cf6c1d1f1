import { getAmountChange, getRateChange } from './figures';
import { getPeriod } from './periods';

test.each([
  ['This quarter', '2027-01-01', '2027-03-31'],
  ['Last quarter', '2026-10-01', '2026-12-31'],
  ['Last month', '2027-02-01', '2027-02-28'],
  ['This year', '2027-01-01', '2027-12-31'],
])('%s on 31 March 2027 runs from %s to %s', (name, startDate, endDate) => {
  expect(getPeriod(name, '2027-03-31').dates).toEqual({ startDate, endDate });
});

test('an amount changes by a percentage of the previous one', () => {
  expect(getAmountChange('75.00', '100.00')).toEqual({ difference: -25, label: '25%' });
});

test('an amount has no change from zero', () => {
  expect(getAmountChange('75.00', '0.00')).toBeUndefined();
});

test('a rate changes by percentage points', () => {
  expect(getRateChange(0.6, 0.5)).toEqual({ difference: 10, label: '10 pts' });
});
