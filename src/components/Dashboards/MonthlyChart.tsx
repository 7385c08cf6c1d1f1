import { type ReactNode, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import LegendItem from './LegendItem';
import type { MonthAmounts } from '../../api/generated';
import { colors, MAX_BAR_FONT_SCALE, radius, sizes, spacing } from '../../config/theme';
import { useFormatRoundedMoney } from '../../hooks/Dashboards/useDashboard';
import { formatMonthName } from '../../utils/periods';
import AppText from '../Common/AppText';

const CHART_HEIGHT = 132;
const SERIES = [
  { field: 'invoicedAmount', label: 'invoiced', color: 'chartMuted' },
  { field: 'paidAmount', label: 'paid', color: 'success' },
] as const;

interface MonthlyChartProps {
  months: MonthAmounts[];
}

export default function MonthlyChart({ months }: MonthlyChartProps): ReactNode {
  const formatMoney = useFormatRoundedMoney();
  const scrollView = useRef<ScrollView>(null);
  const [pressedMonth, setPressedMonth] = useState<string>();
  const selectedMonth = months.find(({ month }) => month === pressedMonth) ?? months.at(-1);
  const maxAmount = Math.max(
    1,
    ...months.flatMap((month) => SERIES.map(({ field }) => Number(month[field]))),
  );
  const describeSeries = (month: MonthAmounts, { field, label }: (typeof SERIES)[number]): string =>
    `${formatMoney(month[field])} ${label}`;
  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        persistentScrollbar
        style={styles.chart}
        contentContainerStyle={styles.columns}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {months.map((month) => {
          const name = formatMonthName(month.month);
          const isSelected = month === selectedMonth;
          return (
            <Pressable
              key={month.month}
              role="button"
              aria-label={`${name}: ${SERIES.map((series) => describeSeries(month, series)).join(', ')}`}
              aria-selected={isSelected}
              onPress={() => setPressedMonth(month.month)}
              style={[styles.column, isSelected && styles.selectedColumn]}
            >
              <View style={styles.bars}>
                {SERIES.map(({ field, color }) => (
                  <View
                    key={field}
                    style={[
                      styles.bar,
                      {
                        height: (CHART_HEIGHT * Number(month[field])) / maxAmount,
                        backgroundColor: colors[color],
                      },
                    ]}
                  />
                ))}
              </View>
              <AppText
                variant="micro"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </ScrollView>
      <View style={styles.legend}>
        {selectedMonth &&
          SERIES.map((series) => (
            <LegendItem
              key={series.field}
              label={describeSeries(selectedMonth, series)}
              color={series.color}
            />
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.xs },
  columns: { flexGrow: 1 },
  column: {
    flex: 1,
    gap: 6,
    minWidth: sizes.minTouchTarget,
    paddingHorizontal: 3,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  selectedColumn: { backgroundColor: colors.surfaceLow },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xxs,
    height: CHART_HEIGHT,
  },
  bar: { flex: 1, maxWidth: 16, minHeight: 2, borderRadius: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
