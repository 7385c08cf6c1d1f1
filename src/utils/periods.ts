import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

import { formatIsoDate, parseDate } from './dates';

export interface Period {
  /** "Q1 2027". */
  label: string;
  previousLabel: string;
  dates: { startDate: string; endDate: string };
}

const UNITS = {
  month: { monthCount: 1, getStart: startOfMonth, pattern: 'MMM yyyy' },
  quarter: { monthCount: 3, getStart: startOfQuarter, pattern: 'QQQ yyyy' },
  year: { monthCount: 12, getStart: startOfYear, pattern: 'yyyy' },
};

export const PERIOD_NAMES = [
  'This month',
  'Last month',
  'This quarter',
  'Last quarter',
  'This year',
  'Last year',
] as const;

export type PeriodName = (typeof PERIOD_NAMES)[number];

export function getPeriod(name: PeriodName, today: string): Period {
  const [position, unit] = name.split(' ') as ['This' | 'Last', keyof typeof UNITS];
  const { monthCount, getStart, pattern } = UNITS[unit];
  const start = addMonths(getStart(parseDate(today)), position === 'Last' ? -monthCount : 0);
  return {
    label: format(start, pattern),
    previousLabel: format(addMonths(start, -monthCount), pattern),
    dates: {
      startDate: formatIsoDate(start),
      endDate: formatIsoDate(subDays(addMonths(start, monthCount), 1)),
    },
  };
}

export function formatMonthName(month: string): string {
  return format(parseDate(month), 'MMM');
}
