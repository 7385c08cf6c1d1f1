import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getISOWeek } from 'date-fns/getISOWeek';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';

import { formatDateRange } from './dateRanges';
import { formatIsoDate, formatRelativeDay, formatTime, parseDate } from './dates';
import type { MeetingSummary } from '../api/generated';

const DEFAULT_START_HOUR = 10;
const COUNTDOWN_MINUTES = 60;

type MeetingTimes = Pick<MeetingSummary, 'startsAt' | 'endsAt'>;

export type MeetingListRow = MeetingSummary | { date: string; meetingCount: number };

/** Returns the seven dates of the week of `date`, from the phone's first weekday. */
export function listWeekDates(date: string): string[] {
  const weekStartsOn = ((getCalendars()[0].firstWeekday ?? 2) - 1) as Day;
  const firstDay = startOfWeek(parseDate(date), { weekStartsOn });
  return Array.from({ length: 7 }, (_value, index) => formatIsoDate(addDays(firstDay, index)));
}

export function describeWeek(date: string): { title: string; detail: string } {
  const [firstDate = date] = listWeekDates(date);
  return {
    title: `Week ${getISOWeek(addDays(parseDate(firstDate), 3))}`,
    detail: formatDateRange(firstDate, shiftDate(firstDate, 6)),
  };
}

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseDate(date), dayCount));
}

/** Puts a header row before the meetings of each day, in the phone's time zone. */
export function groupMeetingsByDay(meetings: readonly MeetingSummary[]): MeetingListRow[] {
  const meetingsByDate = new Map<string, MeetingSummary[]>();
  for (const meeting of meetings) {
    const date = formatIsoDate(meeting.startsAt);
    meetingsByDate.set(date, [...(meetingsByDate.get(date) ?? []), meeting]);
  }
  return [...meetingsByDate].flatMap(([date, dayMeetings]) => [
    { date, meetingCount: countMeetingsOn(dayMeetings, date) },
    ...dayMeetings,
  ]);
}

export function countMeetingsOn(meetings: readonly MeetingSummary[], date: string): number {
  return meetings.filter(
    ({ startsAt, isCancelled }) => !isCancelled && formatIsoDate(startsAt) === date,
  ).length;
}

/** Returns the organiser, then the other invitees. */
export function listParticipantIds({ createdBy, invitees }: MeetingSummary): string[] {
  return [...new Set([createdBy, ...invitees.map(({ userId }) => userId)])];
}

export function hasMeetingEnded({ endsAt }: MeetingTimes, now: Date): boolean {
  return parseDate(endsAt) <= now;
}

/** Returns "In 19 min" in the hour before a meeting, and "Now" during it. */
export function formatCountdown(meeting: MeetingTimes, now: Date): string | undefined {
  const minuteCount = differenceInMinutes(parseDate(meeting.startsAt), now, {
    roundingMethod: 'ceil',
  });
  if (hasMeetingEnded(meeting, now) || minuteCount >= COUNTDOWN_MINUTES) {
    return undefined;
  }
  return minuteCount > 0 ? `In ${minuteCount} min` : 'Now';
}

/** Returns "Wed 17 Mar, 10:00–11:00". */
export function formatMeetingTime({ startsAt, endsAt }: MeetingTimes): string {
  const endDay =
    formatIsoDate(startsAt) === formatIsoDate(endsAt) ? '–' : ` – ${formatRelativeDay(endsAt)}, `;
  return `${formatRelativeDay(startsAt)}, ${formatTime(startsAt)}${endDay}${formatTime(endsAt)}`;
}

/** An hour from the next full hour today, or from 10:00 on another day. */
export function suggestMeetingTimes(date: string | undefined, now: Date): MeetingTimes {
  const start =
    date && date !== formatIsoDate(now)
      ? set(parseDate(date), { hours: DEFAULT_START_HOUR })
      : addHours(startOfHour(now), 1);
  return { startsAt: start.toISOString(), endsAt: addHours(start, 1).toISOString() };
}

/** Takes only the date or only the time from `picked`, since a picker leaves the rest arbitrary. */
export function replaceDatePart(instant: string, part: 'date' | 'time', picked: Date): string {
  const [day, time] = part === 'date' ? [picked, parseDate(instant)] : [parseDate(instant), picked];
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

/** Returns the end that keeps the meeting's length when it starts at `newStartsAt`. */
export function calculateMovedEnd({ startsAt, endsAt }: MeetingTimes, newStartsAt: string): string {
  return addMilliseconds(
    parseDate(newStartsAt),
    differenceInMilliseconds(parseDate(endsAt), parseDate(startsAt)),
  ).toISOString();
}
