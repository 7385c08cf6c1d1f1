import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChangeLabel from './ChangeLabel';
import CycleChart from './CycleChart';
import FinanceSummary from './FinanceSummary';
import RateRing from './RateRing';
import { dashboardStyles } from './styles/dashboardStyles';
import SummaryCard from './SummaryCard';
import SummaryFigure from './SummaryFigure';
import { layout } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { type DashboardProps, useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { describeWins, getCountChange } from '../../utils/figures';
import { formatWinRate } from '../../utils/salesLabels';
import AppText from '../Common/AppText';

export default function ManagementDashboard({
  dashboard,
  period,
}: DashboardProps<'management'>): ReactNode {
  const isLargeText = useIsLargeText();
  const formatMoney = useFormatRoundedMoney();
  const {
    winRate,
    doneTicketCount,
    lowStockCount,
    projects: [latestProject],
  } = dashboard;
  return (
    <>
      <FinanceSummary dashboard={dashboard} period={period} />
      <SummaryCard role="sales">
        <View style={dashboardStyles.figures}>
          <SummaryFigure
            figure="pipeline"
            period={period}
            value={formatMoney(dashboard.pipelineValue)}
          />
          <View style={layout.row}>
            <SummaryFigure
              figure="closed_deals"
              period={period}
              value={formatWinRate(winRate)}
              caption={describeWins(dashboard)}
              align={isLargeText ? undefined : 'right'}
            />
            <RateRing rate={winRate ?? 0} />
          </View>
        </View>
      </SummaryCard>
      <SummaryCard role="product">
        <View style={dashboardStyles.figures}>
          <SummaryFigure
            figure="tickets_done"
            period={period}
            value={doneTicketCount.toLocaleString()}
          >
            <ChangeLabel
              change={getCountChange(doneTicketCount, dashboard.previousDoneTicketCount)}
              period={period}
            />
          </SummaryFigure>
          {latestProject && (
            <View style={styles.cycleChart}>
              <CycleChart project={latestProject} barHeight={64} />
            </View>
          )}
        </View>
      </SummaryCard>
      <View style={dashboardStyles.tiles}>
        <SummaryCard role="retention">
          <SummaryFigure
            figure="active_customers"
            period={period}
            value={dashboard.activeCustomerCount.toLocaleString()}
          />
          <SummaryFigure
            figure="repeat_deals"
            period={period}
            value={dashboard.repeatDealCount.toLocaleString()}
          />
        </SummaryCard>
        <SummaryCard role="operations">
          <SummaryFigure
            figure="low_stock"
            period={period}
            value={lowStockCount.toLocaleString()}
            color={lowStockCount > 0 ? 'warning' : undefined}
          >
            <AppText variant="caption" weight="medium" color="textSecondary">
              {dashboard.outOfStockCount.toLocaleString()} out of stock
            </AppText>
          </SummaryFigure>
        </SummaryCard>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cycleChart: { flexGrow: 1 } });
