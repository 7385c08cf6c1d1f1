import type { ReactNode } from 'react';

import type { InventoryItemResponse } from '../../api/generated';
import StatusBadge from '../Common/StatusBadge';

interface StockBadgeProps {
  item: Pick<InventoryItemResponse, 'quantity' | 'isLowStock'>;
}

export default function StockBadge({ item }: StockBadgeProps): ReactNode {
  if (!item.isLowStock) {
    return null;
  }
  return item.quantity === 0 ? (
    <StatusBadge label="Out of stock" variant="danger" />
  ) : (
    <StatusBadge label="Low stock" variant="warning" />
  );
}
