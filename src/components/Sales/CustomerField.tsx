import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import CustomerPicker from './CustomerPicker';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { CustomerChoice } from '../../hooks/Sales/useCustomers';
import BottomSheet from '../Common/BottomSheet';
import PickerField from '../Common/PickerField';

/** The `customerId` and `customerName` fields of the surrounding `FormProvider`. */
export default function CustomerField(): ReactNode {
  const { setValue } = useFormContext<CustomerChoice>();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<CustomerChoice, 'customerName'>({ name: 'customerName' });
  const sheet = useDisclosure();

  function handleSelect({ customerId, customerName }: CustomerChoice): void {
    sheet.close();
    setValue('customerId', customerId);
    onChange(customerName);
  }

  return (
    <>
      <PickerField
        label="Customer"
        valueLabel={value || undefined}
        placeholder="Choose or add"
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <BottomSheet title="Customer" isTall isOpen={sheet.isOpen} onClose={sheet.close}>
        <CustomerPicker onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
