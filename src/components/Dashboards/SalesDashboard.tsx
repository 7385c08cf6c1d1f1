import type { ReactNode } from 'react';
import { View } from 'react-native';

import BarRow from './BarRow';
import ChartCard from './ChartCard';
import FigureTile from './FigureTile';
import { dashboardStyles } from './styles/dashboardStyles';
import { type DashboardProps, useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { describeWins, getRateChange } from '../../utils/figures';
import { calculateFraction } from '../../utils/money';
import { DEAL_STAGE_BADGES, formatWinRate } from '../../utils/salesLabels';
import { formatCount, joinDetails } from '../../utils/text';

export default function SalesDashboard({ dashboard, period }: DashboardProps<'sales'>): ReactNode {
  const formatMoney = useFormatRoundedMoney();
  const { pipelineValue, winRate, previousWinRate, stages } = dashboard;
  return (
    <>
      <View style={dashboardStyles.tiles}>
        <FigureTile figure="pipeline" period={period} value={formatMoney(pipelineValue)} />
        <FigureTile
          figure="closed_deals"
          period={period}
          value={formatWinRate(winRate)}
          detail={describeWins(dashboard)}
          change={getRateChange(winRate, previousWinRate)}
        />
      </View>
      <ChartCard
        title="Pipeline by stage"
        emptyMessage={stages.every(({ count }) => count === 0) && 'Open deals will show here.'}
      >
        {stages.map(({ stage, count, value }) => (
          <BarRow
            key={stage}
            label={joinDetails(DEAL_STAGE_BADGES[stage].label, formatCount(count, 'deal'))}
            value={formatMoney(value)}
            fraction={calculateFraction(value, pipelineValue)}
          />
        ))}
      </ChartCard>
    </>
  );
}
