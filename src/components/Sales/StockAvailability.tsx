import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../config/theme';
import { useInventoryItem } from '../../hooks/Inventory/useInventory';
import { parseDecimal } from '../../utils/decimalInput';
import { joinDetails } from '../../utils/text';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

interface StockAvailabilityProps {
  itemId: string;
  quantityText: string;
}

export default function StockAvailability({
  itemId,
  quantityText,
}: StockAvailabilityProps): ReactNode {
  const { data: item } = useInventoryItem(itemId);
  if (!item) {
    return null;
  }
  const availableQuantity = Math.max(item.availableQuantity, 0);
  const isShort = Number(parseDecimal(quantityText)) > availableQuantity;
  const color = isShort ? 'warning' : 'textSecondary';
  return (
    <View style={layout.row}>
      <Icon name={isShort ? 'alert-outline' : 'package-variant-closed'} size={16} color={color} />
      <AppText variant="label" color={color} style={layout.fill}>
        {joinDetails(
          item.sku,
          `${isShort ? 'Only ' : ''}${availableQuantity.toLocaleString()} ${item.unit} available`,
        )}
      </AppText>
    </View>
  );
}
