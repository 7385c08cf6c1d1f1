import type { ReactNode } from 'react';

import type { FigureRow } from '../../api/generated';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useOpenRecord } from '../../hooks/Common/useOpenRecord';
import { formatShortDate } from '../../utils/dates';
import { DEAL_STAGE_BADGES } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import AmountRow from '../Sales/AmountRow';

interface FigureRecordRowProps {
  row: FigureRow;
  dateLabel?: string;
}

export default function FigureRecordRow({ row, dateLabel }: FigureRecordRowProps): ReactNode {
  const formatMoney = useFormatMoney();
  const openRecord = useOpenRecord();
  return (
    <AmountRow
      title={row.title}
      subtitle={joinDetails(
        row.detail,
        dateLabel && `${dateLabel} ${formatShortDate(row.date)}`,
        row.reorderLevel !== null && `Reorder at ${row.reorderLevel.toLocaleString()}`,
      )}
      amount={row.amount ? formatMoney(row.amount) : (row.quantity?.toLocaleString() ?? '')}
      badge={row.stage ? DEAL_STAGE_BADGES[row.stage] : undefined}
      onPress={() => openRecord(row)}
    />
  );
}
