import type { ReactNode } from 'react';
import { View } from 'react-native';

import ChartCard from './ChartCard';
import CycleChart from './CycleChart';
import FigureTile from './FigureTile';
import { dashboardStyles } from './styles/dashboardStyles';
import type { DashboardProps } from '../../hooks/Dashboards/useDashboard';
import { getCountChange } from '../../utils/figures';
import AppText from '../Common/AppText';

export default function ProductDashboard({
  dashboard,
  period,
}: DashboardProps<'product'>): ReactNode {
  const { doneTicketCount, previousDoneTicketCount, projects } = dashboard;
  return (
    <>
      <View style={dashboardStyles.tiles}>
        <FigureTile
          figure="tickets_done"
          period={period}
          value={doneTicketCount.toLocaleString()}
          change={getCountChange(doneTicketCount, previousDoneTicketCount)}
        />
      </View>
      {projects.length === 0 && (
        <ChartCard
          title="Tickets done per cycle"
          emptyMessage="Start a cycle on the board to see it here."
        />
      )}
      {projects.map((project) => (
        <ChartCard key={project.id} title={project.name} emptyMessage={false}>
          <AppText variant="label" color="textMuted">
            Tickets done per cycle
          </AppText>
          <CycleChart project={project} barHeight={120} />
        </ChartCard>
      ))}
    </>
  );
}
