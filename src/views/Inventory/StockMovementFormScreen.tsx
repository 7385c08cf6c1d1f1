import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps } from '../../config/inputs';
import { useInventoryItem } from '../../hooks/Inventory/useInventory';
import { useStockMovementForm } from '../../hooks/Inventory/useInventoryForms';
import type { ScreenProps } from '../../types/routes';
import type { StockAction } from '../../types/routes/inventory';
import { formatQuantity } from '../../utils/inventory';

const TEXTS: Record<StockAction, { title: string; label: string; example: string }> = {
  receive: { title: 'Receive stock', label: 'Quantity received', example: 'Supplier delivery' },
  remove: { title: 'Remove stock', label: 'Quantity removed', example: 'Damaged' },
  count: { title: 'Record count', label: 'Quantity counted', example: 'Monthly stock check' },
};

export default function StockMovementFormScreen({
  route,
}: ScreenProps<'StockMovementForm'>): ReactNode {
  const { title, label, example } = TEXTS[route.params.action];
  const item = useInventoryItem(route.params.item.id).data ?? route.params.item;
  const form = useStockMovementForm(route.params);
  return (
    <FormScreen title={title} subtitle={item.name} form={form} submitLabel={title}>
      <FormTextField
        control={form.control}
        name="quantity"
        label={label}
        hint={`${formatQuantity(item.quantity, item.unit)} on hand`}
        keyboardType="number-pad"
        autoFocus
        {...getNextFieldProps(() => form.setFocus('note'))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Reason"
        detail="Optional"
        placeholder={example}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
