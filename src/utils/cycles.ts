import { addDays } from 'date-fns/addDays';

import { countDaysBetween, formatDateRange } from './dateRanges';
import { formatIsoDate, parseDate } from './dates';
import { formatCount, joinDetails } from './text';
import type { CycleCreate, CycleProgress, CycleResponse } from '../api/generated';

const DEFAULT_CYCLE_DAY_COUNT = 14;

// Each `cycles` parameter is ordered latest first, as the API returns it.

export function findCurrentCycle(
  cycles: readonly CycleResponse[],
  today: string,
): CycleResponse | undefined {
  return cycles.find(({ startDate, endDate }) => startDate <= today && today <= endDate);
}

export function formatCycleTiming({ startDate, endDate }: CycleResponse, today: string): string {
  if (today < startDate) {
    return `Starts in ${formatCount(countDaysBetween(today, startDate), 'day')}`;
  }
  if (today > endDate) {
    return 'Ended';
  }
  return today === endDate
    ? 'Last day'
    : `${formatCount(countDaysBetween(today, endDate), 'day')} left`;
}

/** Returns "8–21 Mar · 4 days left". */
export function formatCycleDetails(cycle: CycleResponse, today: string): string {
  return joinDetails(
    formatDateRange(cycle.startDate, cycle.endDate),
    formatCycleTiming(cycle, today),
  );
}

/** Continues the numbering and the length of the latest cycle. */
export function suggestNextCycle(
  [latestCycle]: readonly CycleResponse[],
  today: string,
): CycleCreate {
  const startDate =
    latestCycle && latestCycle.endDate >= today
      ? addDays(parseDate(latestCycle.endDate), 1)
      : parseDate(today);
  const lastDayIndex = latestCycle
    ? countDaysBetween(latestCycle.startDate, latestCycle.endDate)
    : DEFAULT_CYCLE_DAY_COUNT - 1;
  const [, prefix, number] = /^(.*?)(\d+)$/.exec(latestCycle?.name ?? 'Cycle 0') ?? [];
  return {
    name: number ? `${prefix}${Number(number) + 1}` : '',
    startDate: formatIsoDate(startDate),
    endDate: formatIsoDate(addDays(startDate, lastDayIndex)),
  };
}

/** Returns how far the remaining points lie above the ideal line. Negative is ahead. */
export function calculatePointsBehind(
  cycle: CycleResponse,
  { totalPoints, remainingPoints, burndown }: CycleProgress,
): number {
  const elapsedFraction =
    (burndown.length - 1) / Math.max(countDaysBetween(cycle.startDate, cycle.endDate), 1);
  return Math.round(remainingPoints - totalPoints * (1 - elapsedFraction));
}
