import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import BurndownChart from './BurndownChart';
import type { CycleProgress, CycleResponse } from '../../api/generated';
import { colors, layout, spacing } from '../../config/theme';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { calculatePointsBehind } from '../../utils/cycles';
import { formatPoints } from '../../utils/tickets';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

const LEGEND = [
  { label: 'Remaining points', stroke: colors.accent },
  { label: 'Ideal pace', stroke: colors.textMuted, strokeDasharray: '4 3' },
];

interface BurndownCardProps {
  cycle: CycleResponse;
  progress: CycleProgress;
}

export default function BurndownCard({ cycle, progress }: BurndownCardProps): ReactNode {
  const today = useWorkspaceToday();
  const hasPoints = progress.totalPoints > 0;
  return (
    <Card>
      <View style={[layout.spreadRow, styles.heading]}>
        <AppText role="heading" variant="headline">
          Burndown
        </AppText>
        {hasPoints && <StatusBadge {...getPaceBadge(cycle, progress, today)} />}
      </View>
      {hasPoints ? (
        <>
          <BurndownChart cycle={cycle} progress={progress} today={today} />
          <View style={styles.legend}>
            {LEGEND.map(({ label, ...lineProps }) => (
              <View key={label} style={layout.row}>
                <Svg width={14} height={2}>
                  <Line x1={0} x2={14} y1={1} y2={1} strokeWidth={2} {...lineProps} />
                </Svg>
                <AppText variant="caption" color="textMuted">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        </>
      ) : (
        <AppText color="textMuted">
          {today > cycle.endDate
            ? 'This cycle ended without any estimated tickets.'
            : 'Give this cycle’s tickets an estimate to see the chart.'}
        </AppText>
      )}
    </Card>
  );
}

function getPaceBadge(
  cycle: CycleResponse,
  progress: CycleProgress,
  today: string,
): StatusBadgeProps {
  if (today < cycle.startDate) {
    return { label: 'Not started', variant: 'neutral' };
  }
  if (progress.remainingPoints === 0) {
    return { label: 'All done', variant: 'success' };
  }
  if (today > cycle.endDate) {
    return { label: `${formatPoints(progress.remainingPoints)} unfinished`, variant: 'neutral' };
  }
  const pointsBehind = calculatePointsBehind(cycle, progress);
  return pointsBehind > 0
    ? { label: `${formatPoints(pointsBehind)} behind`, variant: 'warning' }
    : { label: 'On track', variant: 'success' };
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
