import type { ReactNode } from 'react';
import { View } from 'react-native';

import BarRow from './BarRow';
import ChartCard from './ChartCard';
import FigureTile from './FigureTile';
import MonthlyChart from './MonthlyChart';
import { dashboardStyles } from './styles/dashboardStyles';
import { type DashboardProps, useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { getAmountChange } from '../../utils/figures';
import { calculateFraction, isPositiveAmount } from '../../utils/money';

export default function FinanceDashboard({
  dashboard,
  period,
}: DashboardProps<'finance'>): ReactNode {
  const formatMoney = useFormatRoundedMoney();
  const { invoicedAmount, paidAmount, notYetDueAmount, overdueAmount, months, overdueByAge } =
    dashboard;
  const hasOverdue = isPositiveAmount(overdueAmount);
  const hasHistory = months.some(
    (month) => isPositiveAmount(month.invoicedAmount) || isPositiveAmount(month.paidAmount),
  );
  return (
    <>
      <View style={dashboardStyles.tiles}>
        <FigureTile
          figure="invoiced"
          period={period}
          value={formatMoney(invoicedAmount)}
          change={getAmountChange(invoicedAmount, dashboard.previousInvoicedAmount)}
        />
        <FigureTile
          figure="paid"
          period={period}
          value={formatMoney(paidAmount)}
          change={getAmountChange(paidAmount, dashboard.previousPaidAmount)}
        />
        <FigureTile figure="not_yet_due" period={period} value={formatMoney(notYetDueAmount)} />
        <FigureTile
          figure="overdue"
          period={period}
          value={formatMoney(overdueAmount)}
          color={hasOverdue ? 'danger' : undefined}
        />
      </View>
      <ChartCard
        title="Invoiced and paid by month"
        emptyMessage={!hasHistory && 'Issued invoices and their payments will show here.'}
      >
        <MonthlyChart months={months} />
      </ChartCard>
      <ChartCard title="Overdue by age" emptyMessage={!hasOverdue && 'Nothing is overdue.'}>
        {overdueByAge.map(({ minDays, maxDays, amount }) => (
          <BarRow
            key={minDays}
            label={maxDays ? `${minDays}–${maxDays} days` : `Over ${minDays - 1} days`}
            value={formatMoney(amount)}
            fraction={calculateFraction(amount, overdueAmount)}
            color={minDays === 1 ? 'warning' : 'danger'}
          />
        ))}
      </ChartCard>
    </>
  );
}
