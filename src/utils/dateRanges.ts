import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';

import { type DateValue, formatShortDate, parseDate } from './dates';

/** Returns "8–21 Mar" or "29 Mar – 11 Apr". */
export function formatDateRange(start: DateValue, end: DateValue): string {
  const [startDate, endDate] = [parseDate(start), parseDate(end)];
  if (isSameDay(startDate, endDate)) {
    return formatShortDate(endDate);
  }
  if (isSameMonth(startDate, endDate)) {
    return formatShortDate(endDate).replace(/\d+/, (endDay) => `${startDate.getDate()}–${endDay}`);
  }
  return `${formatShortDate(startDate).replace(/,? \d{4}$/, '')} – ${formatShortDate(endDate)}`;
}

export function countDaysBetween(start: DateValue, end: DateValue): number {
  return differenceInCalendarDays(parseDate(end), parseDate(start));
}
