import { Fragment, type ReactNode, useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import CollapsedLine from './CollapsedLine';
import LineFields from './LineFields';
import type { InventoryItemResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { BillingValues } from '../../hooks/Sales/useBillingForm';
import { createBlankLine, createItemLine, isBlankLine } from '../../utils/lineInputs';
import Button from '../Common/Button';
import Divider from '../Common/Divider';
import FieldError from '../Common/FieldError';
import FormTextField from '../Common/FormTextField';
import SectionHeader from '../Common/SectionHeader';
import ItemPickerSheet from '../Inventory/ItemPickerSheet';

/** The `lines` and `terms` fields of the surrounding `FormProvider`. */
export default function LineEditor(): ReactNode {
  const { control, getValues } = useFormContext<BillingValues>();
  const { fields, append, remove, update } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const [openIndex, setOpenIndex] = useState(() => fields.findIndex(isBlankLine));
  const itemSheet = useDisclosure();

  function handleAddLine(): void {
    setOpenIndex(fields.length);
    append(createBlankLine(getValues('lines').at(-1)?.taxPct), {
      focusName: `lines.${fields.length}.description`,
    });
  }

  function handleSelectItem(item: InventoryItemResponse): void {
    const blankIndex = getValues('lines').findIndex(isBlankLine);
    if (blankIndex >= 0) {
      setOpenIndex(blankIndex);
      update(blankIndex, createItemLine(item));
    } else {
      setOpenIndex(fields.length);
      append(createItemLine(item), { shouldFocus: false });
    }
  }

  function handleRemoveLine(index: number): void {
    setOpenIndex(-1);
    remove(index);
  }

  return (
    <>
      <SectionHeader title="Line items" detail={fields.length} fill="background" />
      {fields.map(({ id, itemId }, index) => (
        <Fragment key={id}>
          {index === openIndex || errors.lines?.[index] ? (
            <LineFields
              index={index}
              itemId={itemId}
              onFocus={() => setOpenIndex(index)}
              onRemove={() => handleRemoveLine(index)}
            />
          ) : (
            <CollapsedLine index={index} onPress={() => setOpenIndex(index)} />
          )}
          <Divider />
        </Fragment>
      ))}
      <View style={styles.buttons}>
        <Button label="Add line item" icon="plus" variant="text" onPress={handleAddLine} />
        <Button
          label="From inventory"
          icon="package-variant-closed"
          variant="text"
          onPress={itemSheet.open}
        />
      </View>
      <View style={styles.footer}>
        <FieldError message={errors.lines?.message ?? errors.lines?.root?.message} />
        <FormTextField
          control={control}
          name="terms"
          label="Terms"
          detail="Optional"
          placeholder="Delivery, payment or warranty terms"
          multiline
        />
      </View>
      <ItemPickerSheet
        isOpen={itemSheet.isOpen}
        onSelect={handleSelectItem}
        onClose={itemSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
