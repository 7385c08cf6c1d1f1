import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatIsoDate, parseDate } from './dates';
import { formatCount } from './text';

const DEFAULT_PERIOD_DAYS = 30;

/** Returns the due date or valid-until date that a new document starts with. */
export function getDefaultDeadline(today: string): string {
  return formatIsoDate(addDays(parseDate(today), DEFAULT_PERIOD_DAYS));
}

/** Returns "Due in 14 days", "Due today" or "3 days overdue". */
export function describeDueDate(dueDate: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseDate(dueDate), parseDate(today));
  if (dayCount === 0) {
    return 'Due today';
  }
  return dayCount > 0
    ? `Due in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} overdue`;
}
