import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import BurndownCard from './BurndownCard';
import CarryOverBanner from './CarryOverBanner';
import CompletedTicketsCard from './CompletedTicketsCard';
import type { CycleResponse } from '../../api/generated';
import { colors, layout, spacing } from '../../config/theme';
import { useCycleProgress } from '../../hooks/Board/useCycles';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatPoints } from '../../utils/tickets';
import AppText from '../Common/AppText';
import DetailSkeleton from '../Common/DetailSkeleton';
import QueryBoundary from '../Common/QueryBoundary';
import ScrollContent from '../Common/ScrollContent';

interface CycleReportProps {
  cycle: CycleResponse;
}

export default function CycleReport({ cycle }: CycleReportProps): ReactNode {
  const query = useCycleProgress(cycle);
  const isLargeText = useIsLargeText();
  const hasEnded = cycle.endDate < useWorkspaceToday();
  return (
    <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
      {(progress) => (
        <ScrollContent onRefresh={query.refetch}>
          {hasEnded && <CarryOverBanner cycle={cycle} isInset />}
          <View style={!isLargeText && styles.metrics}>
            {Object.entries({
              Scope: progress.totalPoints,
              Completed: progress.completedPoints,
              Remaining: progress.remainingPoints,
            }).map(([label, points], index) => (
              <View
                key={label}
                accessible
                aria-label={`${label}: ${formatPoints(points)}`}
                style={
                  isLargeText
                    ? layout.spreadRow
                    : [styles.metric, index > 0 && styles.dividedMetric]
                }
              >
                <AppText variant="caption" color="textMuted">
                  {label}
                </AppText>
                <AppText variant="title" isTabular>
                  {points.toLocaleString()}{' '}
                  <AppText variant="label" color="textMuted">
                    {points === 1 ? 'pt' : 'pts'}
                  </AppText>
                </AppText>
              </View>
            ))}
          </View>
          <BurndownCard cycle={cycle} progress={progress} />
          <CompletedTicketsCard progress={progress} />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row' },
  metric: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  dividedMetric: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
