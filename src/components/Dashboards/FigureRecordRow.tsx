import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FigureRow } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { formatShortDate } from '../../utils/dates';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import StatusBadge from '../Common/StatusBadge';

interface FigureRecordRowProps {
  row: FigureRow;
  dateLabel?: string;
}

export default function FigureRecordRow({ row, dateLabel }: FigureRecordRowProps): ReactNode {
  const formatMoney = useFormatMoney();
  const openRecord = useOpenRecord();
  return (
    <ListRow
      title={row.title}
      subtitle={joinDetails(
        row.detail,
        dateLabel && `${dateLabel} ${formatShortDate(row.date)}`,
        row.reorderLevel !== null && `Reorder at ${row.reorderLevel.toLocaleString()}`,
      )}
      trailing={
        <View style={styles.values}>
          <AppText variant="bodyStrong" isTabular>
            {row.amount ? formatMoney(row.amount) : row.quantity?.toLocaleString()}
          </AppText>
          {row.stage && <StatusBadge {...DEAL_STAGE_BADGES[row.stage]} />}
        </View>
      }
      hasChevron
      onPress={() => openRecord(row)}
    />
  );
}

const styles = StyleSheet.create({ values: { alignItems: 'flex-end', gap: spacing.xxs } });
