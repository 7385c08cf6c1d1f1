import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { inputPresets } from '../../config/inputs';
import { useChangeEmailForm } from '../../hooks/Account/useEmailForms';
import type { ScreenProps } from '../../types/routes';

export default function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const form = useChangeEmailForm((user) =>
    user.isEmailVerified ? navigation.goBack() : navigation.replace('VerifyEmail'),
  );
  return (
    <FormScreen title="Email address" form={form} submitLabel="Save email">
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint="You’ll sign in with it. We’ll send a code to verify it."
        {...inputPresets.email}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
