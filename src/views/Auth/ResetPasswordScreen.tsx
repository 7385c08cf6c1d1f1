import type { ReactNode } from 'react';

import AuthLayout from '../../components/Auth/AuthLayout';
import NewPasswordField from '../../components/Auth/NewPasswordField';
import Button from '../../components/Common/Button';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps, inputPresets } from '../../config/inputs';
import { useResendResetCode, useResetPasswordForm } from '../../hooks/Auth/usePasswordReset';
import type { ScreenProps } from '../../types/routes';

export default function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const form = useResetPasswordForm(email);
  const resendCode = useResendResetCode(email);
  return (
    <AuthLayout
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way.`}
      footerPrompt="Wrong address?"
      footerAction={{ label: 'Go back', onPress: navigation.goBack }}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        {...inputPresets.code}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Set password"
        variant="light"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={resendCode.isPending}
        onPress={resendCode.mutate}
      />
    </AuthLayout>
  );
}
