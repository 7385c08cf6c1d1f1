import type { ReactNode } from 'react';

import type { Option } from './OptionList';
import OptionSheet from './OptionSheet';
import PickerField, { type PickerFieldProps } from './PickerField';
import { useDisclosure } from '../../hooks/Common/useDisclosure';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueLabel' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export default function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
