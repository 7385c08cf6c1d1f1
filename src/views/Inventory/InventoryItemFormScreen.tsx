import type { ReactNode } from 'react';
import { View } from 'react-native';

import FormAmountField from '../../components/Common/FormAmountField';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import CategoryField from '../../components/Inventory/CategoryField';
import { getNextFieldProps } from '../../config/inputs';
import { layout } from '../../config/theme';
import { useItemForm } from '../../hooks/Inventory/useInventoryForms';
import type { ScreenProps } from '../../types/routes';

const QUANTITY_INPUT = {
  keyboardType: 'number-pad',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

export default function InventoryItemFormScreen({
  route,
}: ScreenProps<'InventoryItemForm'>): ReactNode {
  const item = route.params?.item;
  const form = useItemForm(item);
  const { control } = form;
  return (
    <FormScreen title={item ? 'Edit item' : 'New item'} form={form} submitLabel="Save item">
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={!item}
        {...getNextFieldProps(() => form.setFocus('sku'))}
      />
      <View style={layout.fieldRow}>
        <FormTextField
          control={control}
          name="sku"
          label="SKU"
          autoCapitalize="characters"
          autoCorrect={false}
          style={layout.fill}
          {...getNextFieldProps(() => form.setFocus('unit'))}
        />
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          returnKeyType="done"
          selectTextOnFocus
          style={layout.fill}
        />
      </View>
      <CategoryField form={form} />
      <View style={layout.fieldRow}>
        {!item && (
          <FormTextField
            control={control}
            name="quantity"
            label="Quantity"
            {...QUANTITY_INPUT}
            style={layout.fill}
          />
        )}
        <FormTextField
          control={control}
          name="reorderLevel"
          label="Reorder level"
          {...QUANTITY_INPUT}
          style={layout.fill}
        />
      </View>
      <View style={layout.fieldRow}>
        <FormAmountField
          control={control}
          name="salePrice"
          label="Sale price"
          placeholder="Optional"
          style={layout.fill}
        />
        <FormTextField
          control={control}
          name="taxPct"
          label="Tax %"
          placeholder="Optional"
          keyboardType="decimal-pad"
          returnKeyType="done"
          style={layout.fill}
        />
      </View>
    </FormScreen>
  );
}
