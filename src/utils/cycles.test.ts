import {
  calculatePointsBehind,
  findCurrentCycle,
  formatCycleTiming,
  suggestNextCycle,
} from './cycles';
import { getIsoDateInTimeZone } from './dates';

const cycle = { name: 'Sprint 9', startDate: '2027-03-08', endDate: '2027-03-21' };

test.each([
  ['2027-03-07', 'Starts in 1 day'],
  ['2027-03-17', '4 days left'],
  ['2027-03-21', 'Last day'],
  ['2027-03-22', 'Ended'],
])('on %s the cycle reads "%s"', (today, expectedText) => {
  expect(formatCycleTiming(cycle, today)).toBe(expectedText);
});

test('a cycle is current until its last day ends in the workspace time zone', () => {
  const today = getIsoDateInTimeZone('2027-03-22T01:00:00Z', 'America/Los_Angeles');

  expect(findCurrentCycle([cycle], today)).toBe(cycle);
});

test('the suggested cycle follows the latest one', () => {
  expect(suggestNextCycle([cycle], '2027-03-17')).toEqual({
    name: 'Sprint 10',
    startDate: '2027-03-22',
    endDate: '2027-04-04',
  });
});

test('the first suggested cycle starts today', () => {
  expect(suggestNextCycle([], '2027-03-17')).toEqual({
    name: 'Cycle 1',
    startDate: '2027-03-17',
    endDate: '2027-03-30',
  });
});

test('32 of 80 points on day 10 of 14 are 7 behind', () => {
  expect(
    calculatePointsBehind(cycle, { totalPoints: 80, remainingPoints: 32, burndown: Array(10) }),
  ).toBe(7);
});
