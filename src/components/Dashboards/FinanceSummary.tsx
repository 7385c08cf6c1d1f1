import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChangeLabel from './ChangeLabel';
import FigureButton from './FigureButton';
import LegendItem from './LegendItem';
import { colors, radius, spacing } from '../../config/theme';
import { type DashboardProps, useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { FIGURES, getAmountChange } from '../../utils/figures';
import { calculateFraction, isPositiveAmount, sumAmounts } from '../../utils/money';
import AppText from '../Common/AppText';
import { dashboardStyles } from './styles/dashboardStyles';
import SummaryCard from './SummaryCard';

export default function FinanceSummary({
  dashboard,
  period,
}: DashboardProps<'management'>): ReactNode {
  const formatMoney = useFormatRoundedMoney();
  const invoicedLabel = formatMoney(dashboard.invoicedAmount);
  const parts = [
    { figure: 'paid', amount: dashboard.paidAmount, color: 'success' },
    { figure: 'not_yet_due', amount: dashboard.notYetDueAmount, color: 'chartMuted' },
    { figure: 'overdue', amount: dashboard.overdueAmount, color: 'danger' },
  ] as const;
  const total = sumAmounts(parts.map(({ amount }) => amount));
  return (
    <SummaryCard role="finance">
      <FigureButton figure="invoiced" period={period} value={invoicedLabel}>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {invoicedLabel}
          <AppText color="textMuted">{'  invoiced'}</AppText>
        </AppText>
        <ChangeLabel
          change={getAmountChange(dashboard.invoicedAmount, dashboard.previousInvoicedAmount)}
          period={period}
        />
      </FigureButton>
      <View style={[styles.bar, !isPositiveAmount(total) && styles.emptyBar]}>
        {parts
          .filter(({ amount }) => isPositiveAmount(amount))
          .map(({ figure, amount, color }) => (
            <View
              key={figure}
              style={[
                styles.segment,
                { flex: 100 * calculateFraction(amount, total), backgroundColor: colors[color] },
              ]}
            />
          ))}
      </View>
      <View style={[dashboardStyles.figures, styles.parts]}>
        {parts.map(({ figure, amount, color }) => (
          <FigureButton key={figure} figure={figure} period={period} value={formatMoney(amount)}>
            <LegendItem label={FIGURES[figure].label} color={color} />
            <AppText variant="bodyStrong">{formatMoney(amount)}</AppText>
          </FigureButton>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 8, borderRadius: radius.full },
  emptyBar: { backgroundColor: colors.background },
  segment: { minWidth: 8, borderRadius: radius.full },
  parts: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
