import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MovementKind, StockMovementResponse } from '../../api/generated';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import type { IconName } from '../../types/icons';
import { formatDateTime } from '../../utils/dates';
import { formatQuantityChange, MOVEMENT_LABELS } from '../../utils/inventory';
import { getFirstName, joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import IconTile from '../Common/IconTile';
import ListRow from '../Common/ListRow';

const MOVEMENT_ICONS: Record<MovementKind, IconName> = {
  opening: 'package-variant-closed',
  received: 'tray-arrow-down',
  removed: 'tray-arrow-up',
  counted: 'clipboard-check-outline',
  delivered: 'truck-outline',
};

interface StockMovementRowProps {
  movement: StockMovementResponse;
}

export default function StockMovementRow({ movement }: StockMovementRowProps): ReactNode {
  const { kind, note, createdBy, createdAt, quantityChange, quantityAfter } = movement;
  const getMemberName = useGetMemberName();
  const isLargeText = useIsLargeText();
  const change = formatQuantityChange(quantityChange);
  const result = `${quantityAfter.toLocaleString()} after`;
  const lines = [
    isLargeText && joinDetails(change, result),
    note,
    joinDetails(getFirstName(getMemberName(createdBy)), formatDateTime(createdAt)),
  ];
  return (
    <ListRow
      accessible
      title={MOVEMENT_LABELS[kind]}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleLineCount={0}
      leading={<IconTile icon={MOVEMENT_ICONS[kind]} color="textSecondary" />}
      trailing={
        !isLargeText && (
          <View>
            <AppText
              variant="bodyStrong"
              align="right"
              color={quantityChange > 0 ? 'success' : 'textPrimary'}
              isTabular
            >
              {change}
            </AppText>
            <AppText variant="caption" align="right" color="textMuted" isTabular>
              {result}
            </AppText>
          </View>
        )
      }
    />
  );
}
