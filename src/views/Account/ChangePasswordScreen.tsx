import type { ReactNode } from 'react';

import NewPasswordField from '../../components/Auth/NewPasswordField';
import AppText from '../../components/Common/AppText';
import FormScreen from '../../components/Common/FormScreen';
import { useChangePasswordForm } from '../../hooks/Account/useSignInMethods';
import type { ScreenProps } from '../../types/routes';

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const form = useChangePasswordForm(navigation.goBack);
  return (
    <FormScreen title="Password" form={form} submitLabel="Save password">
      <AppText color="textSecondary">Saving a new password signs out your other devices.</AppText>
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
