import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { getNextFieldProps, inputPresets } from '../../config/inputs';
import FormTextField from '../Common/FormTextField';

interface ContactFieldsProps {
  onSubmitPhone: () => void;
}

/** The `email` and `phone` fields of the surrounding `FormProvider`. */
export default function ContactFields({ onSubmitPhone }: ContactFieldsProps): ReactNode {
  const { control, setFocus } = useFormContext<{ email: string; phone: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        detail="Optional"
        {...inputPresets.email}
        autoComplete="off"
        {...getNextFieldProps(() => setFocus('phone'))}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        detail="Optional"
        keyboardType="phone-pad"
        autoComplete="off"
        {...getNextFieldProps(onSubmitPhone)}
      />
    </>
  );
}
