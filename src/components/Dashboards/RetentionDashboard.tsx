import type { ReactNode } from 'react';
import { View } from 'react-native';

import BarRow from './BarRow';
import ChartCard from './ChartCard';
import FigureTile from './FigureTile';
import { dashboardStyles } from './styles/dashboardStyles';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { type DashboardProps, useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { formatDate } from '../../utils/dates';
import { getCountChange } from '../../utils/figures';
import { calculateFraction } from '../../utils/money';

export default function RetentionDashboard({
  dashboard,
  period,
}: DashboardProps<'retention'>): ReactNode {
  const formatMoney = useFormatRoundedMoney();
  const openRecord = useOpenRecord();
  const { activeCustomerCount, repeatDealCount, topCustomers, lapsedCustomers } = dashboard;
  return (
    <>
      <View style={dashboardStyles.tiles}>
        <FigureTile
          figure="active_customers"
          period={period}
          value={activeCustomerCount.toLocaleString()}
        />
        <FigureTile
          figure="repeat_deals"
          period={period}
          value={repeatDealCount.toLocaleString()}
          change={getCountChange(repeatDealCount, dashboard.previousRepeatDealCount)}
        />
      </View>
      <ChartCard
        title="Top customers by deals won"
        emptyMessage={topCustomers.length === 0 && `No deals were won in ${period.label}.`}
      >
        {topCustomers.map(({ id, name, wonValue }) => (
          <BarRow
            key={id}
            label={name}
            value={formatMoney(wonValue)}
            fraction={calculateFraction(wonValue, topCustomers[0]?.wonValue ?? wonValue)}
            onPress={() => openRecord({ recordType: 'customer', recordId: id })}
          />
        ))}
      </ChartCard>
      <ChartCard
        title="Lapsed customers, by last sale"
        emptyMessage={lapsedCustomers.length === 0 && 'No customer has gone a year without a sale.'}
      >
        {lapsedCustomers.map((row) => (
          <BarRow
            key={row.id}
            label={row.title}
            value={formatDate(row.date)}
            onPress={() => openRecord(row)}
          />
        ))}
      </ChartCard>
    </>
  );
}
