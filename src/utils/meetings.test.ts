import { calculateMovedEnd, describeWeek, formatCountdown, replaceDatePart } from './meetings';

const meeting = { startsAt: '2027-03-17T10:00:00Z', endsAt: '2027-03-17T11:30:00Z' };

test.each([
  ['08:00', undefined],
  ['09:41', 'In 19 min'],
  ['10:00', 'Now'],
  ['11:30', undefined],
])('the countdown at %s is %s', (time, expectedText) => {
  expect(formatCountdown(meeting, new Date(`2027-03-17T${time}Z`))).toBe(expectedText);
});

test('moving the start keeps the length', () => {
  expect(calculateMovedEnd(meeting, '2027-03-18T23:00:00Z')).toBe('2027-03-19T00:30:00.000Z');
});

test.each([
  ['date', new Date(2027, 2, 29, 10, 0)],
  ['time', new Date(2027, 2, 26, 15, 45)],
])('picking a %s changes only that part', (part, expectedDate) => {
  expect(
    replaceDatePart(
      new Date(2027, 2, 26, 10).toISOString(),
      part,
      new Date(2027, 2, 29, 15, 45, 12),
    ),
  ).toBe(expectedDate.toISOString());
});

test('a week is named by its number and dates', () => {
  expect(describeWeek('2027-03-21')).toEqual({
    title: 'Week 11',
    detail: expect.stringMatching(/^15–21 Mar/),
  });
});
