import type { ReactNode } from 'react';

import EmptyState from '../../components/Common/EmptyState';
import ListIllustration from '../../components/Common/ListIllustration';
import QueryList from '../../components/Common/QueryList';
import Screen from '../../components/Common/Screen';
import SectionHeader from '../../components/Common/SectionHeader';
import StackHeader from '../../components/Common/StackHeader';
import FigureRecordRow from '../../components/Dashboards/FigureRecordRow';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useFigureRows } from '../../hooks/Dashboards/useDashboard';
import type { ScreenProps } from '../../types/routes';
import { FIGURES } from '../../utils/figures';
import { formatCount } from '../../utils/text';

export default function FigureRowsScreen({ route }: ScreenProps<'FigureRows'>): ReactNode {
  const { figure, period } = route.params;
  const { label, rowName, dateLabel, scopeLabel = period.label } = FIGURES[figure];
  const formatMoney = useFormatMoney();
  const query = useFigureRows(figure, period);
  const { items, rowCount = 0, totalAmount } = query.data ?? {};
  return (
    <Screen header={<StackHeader title={label} subtitle={scopeLabel} />}>
      <QueryList
        query={query}
        rows={items}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <SectionHeader
            title={formatCount(rowCount, rowName)}
            detail={totalAmount ? formatMoney(totalAmount) : undefined}
          />
        }
        renderItem={({ item }) => <FigureRecordRow row={item} dateLabel={dateLabel} />}
        emptyState={
          <EmptyState
            illustration={<ListIllustration icon="chart-box-outline" />}
            title={`No ${rowName}s`}
            message="Nothing counts towards this figure yet."
          />
        }
      />
    </Screen>
  );
}
