import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FieldRow from './FieldRow';
import StockAvailability from './StockAvailability';
import TotalRow from './TotalRow';
import { getNextFieldProps } from '../../config/inputs';
import { colors, layout, MAX_FONT_SCALE, spacing, typography } from '../../config/theme';
import type { BillingValues } from '../../hooks/Sales/useBillingForm';
import { calculateInputTotals } from '../../utils/lineInputs';
import FieldError from '../Common/FieldError';
import FormAmountField from '../Common/FormAmountField';
import FormTextField from '../Common/FormTextField';
import IconButton from '../Common/IconButton';

const NUMBER_LABELS = { quantity: 'Quantity', unitPrice: 'Unit price', taxPct: 'Tax %' } as const;
const NUMBER_NAMES = ['quantity', 'unitPrice', 'taxPct'] as const;

interface LineFieldsProps {
  index: number;
  itemId: string | null;
  onFocus: () => void;
  onRemove: () => void;
}

export default function LineFields({
  index,
  itemId,
  onFocus,
  onRemove,
}: LineFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<BillingValues>();
  const labelHeight =
    typography.label.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const path = `lines.${index}` as const;
  const line = useWatch({ control, name: path });
  const errors = useFormState({ control, name: path }).errors.lines?.[index];

  // The three fields are too narrow for a message each, so their errors stand below the row.
  const getNumberProps = (name: (typeof NUMBER_NAMES)[number]) =>
    ({
      control,
      name: `${path}.${name}`,
      label: NUMBER_LABELS[name],
      keyboardType: 'decimal-pad',
      selectTextOnFocus: true,
      error: undefined,
      isInvalid: Boolean(errors?.[name]),
      onFocus,
    }) as const;

  return (
    <View style={styles.line}>
      <View style={styles.descriptionRow}>
        <FormTextField
          control={control}
          name={`${path}.description`}
          label="Description"
          style={layout.fill}
          onFocus={onFocus}
          {...getNextFieldProps(() => setFocus(`${path}.quantity`))}
        />
        <View style={[styles.removeButton, { marginTop: labelHeight + spacing.sm }]}>
          <IconButton
            icon="trash-can-outline"
            label="Remove line item"
            size={22}
            onPress={onRemove}
          />
        </View>
      </View>
      <FieldRow weights={[1, 1.55, 1]}>
        <FormTextField
          {...getNumberProps('quantity')}
          {...getNextFieldProps(() => setFocus(`${path}.unitPrice`))}
        />
        <FormAmountField
          {...getNumberProps('unitPrice')}
          {...getNextFieldProps(() => setFocus(`${path}.taxPct`))}
        />
        <FormTextField {...getNumberProps('taxPct')} placeholder="0" returnKeyType="done" />
      </FieldRow>
      {NUMBER_NAMES.map((name) => (
        <FieldError
          key={name}
          message={errors?.[name] && `${NUMBER_LABELS[name]}: ${errors[name].message}`}
        />
      ))}
      {itemId && <StockAvailability itemId={itemId} quantityText={line?.quantity ?? ''} />}
      <TotalRow label="Line total" amount={calculateInputTotals([line]).total} emphasis="medium" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.surfaceRaised },
  descriptionRow: { flexDirection: 'row', gap: spacing.xs },
  removeButton: { marginRight: -10 },
});
