import type { ReactNode } from 'react';
import { View } from 'react-native';

import BarRow from './BarRow';
import ChartCard from './ChartCard';
import FigureTile from './FigureTile';
import { dashboardStyles } from './styles/dashboardStyles';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import type { DashboardProps } from '../../hooks/Dashboards/useDashboard';

export default function OperationsDashboard({
  dashboard,
  period,
}: DashboardProps<'operations'>): ReactNode {
  const openRecord = useOpenRecord();
  const { lowStockCount, outOfStockCount, lowestStock } = dashboard;
  return (
    <>
      <View style={dashboardStyles.tiles}>
        <FigureTile
          figure="low_stock"
          period={period}
          value={lowStockCount.toLocaleString()}
          color={lowStockCount > 0 ? 'warning' : undefined}
          detail={`${outOfStockCount.toLocaleString()} out of stock`}
        />
      </View>
      <ChartCard
        title="Lowest stock against reorder level"
        emptyMessage={lowestStock.length === 0 && 'Add items to your inventory to see them here.'}
      >
        {lowestStock.map((row) => {
          const [quantity, reorderLevel] = [row.quantity ?? 0, row.reorderLevel ?? 0];
          return (
            <BarRow
              key={row.id}
              label={row.title}
              value={`${quantity.toLocaleString()} / ${reorderLevel.toLocaleString()}`}
              fraction={quantity / reorderLevel}
              color={quantity <= reorderLevel ? 'warning' : 'chartMuted'}
              onPress={() => openRecord(row)}
            />
          );
        })}
      </ChartCard>
    </>
  );
}
