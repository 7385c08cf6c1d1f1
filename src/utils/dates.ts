import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';

/** A `Date`, an ISO instant, or a `YYYY-MM-DD` date, which is read as local and never as UTC. */
export type DateValue = Date | string;

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const isMonthFirst = MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode ?? '');
const dayPattern = isMonthFirst ? 'MMM d' : 'd MMM';
const datePattern = isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy';
const timePattern = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'H:mm';

export function parseDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar date as `YYYY-MM-DD`, the API's date format. */
export function formatIsoDate(value: DateValue): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** Returns the calendar date of `instant` in `timeZone` as `YYYY-MM-DD`. */
export function getIsoDateInTimeZone(instant: DateValue, timeZone: string): string {
  const [month, day, year] = parseDate(instant)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns "17 Mar 2027". */
export function formatDate(value: DateValue): string {
  return format(parseDate(value), datePattern);
}

/** Returns "17 Mar", with the year unless it is the current one. */
export function formatShortDate(value: DateValue): string {
  const date = parseDate(value);
  return format(date, isThisYear(date) ? dayPattern : datePattern);
}

/** Returns "Wed 17 Mar". */
export function formatWeekdayDate(value: DateValue): string {
  return `${format(parseDate(value), 'EEE')} ${formatShortDate(value)}`;
}

export function formatTime(value: DateValue): string {
  return format(parseDate(value), timePattern);
}

export function getRelativeDayName(value: DateValue): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(parseDate(value), new Date())];
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Wed 17 Mar". */
export function formatRelativeDay(value: DateValue): string {
  return getRelativeDayName(value) ?? formatWeekdayDate(value);
}

/** Returns "Yesterday, 17:52". */
export function formatDateTime(value: DateValue): string {
  return `${getRelativeDayName(value) ?? formatShortDate(value)}, ${formatTime(value)}`;
}

/** Returns the shortest label of a past instant: "9:38", "Yesterday", "Fri" or "17 Mar". */
export function formatTimestamp(value: DateValue): string {
  const date = parseDate(value);
  const elapsedDays = differenceInCalendarDays(new Date(), date);
  if (elapsedDays <= 0) {
    return formatTime(date);
  }
  return (
    getRelativeDayName(date) ?? (elapsedDays < 7 ? format(date, 'EEE') : formatShortDate(date))
  );
}
