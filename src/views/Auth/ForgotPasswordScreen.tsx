import type { ReactNode } from 'react';

import AuthLayout from '../../components/Auth/AuthLayout';
import Button from '../../components/Common/Button';
import FormTextField from '../../components/Common/FormTextField';
import { inputPresets } from '../../config/inputs';
import { useResetRequestForm } from '../../hooks/Auth/usePasswordReset';
import type { ScreenProps } from '../../types/routes';

export default function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const form = useResetRequestForm(route.params.email, (email) =>
    navigation.navigate('ResetPassword', { email }),
  );
  return (
    <AuthLayout
      title="Reset password"
      subtitle="We’ll email you a code to set a new one"
      footerPrompt="Remember it?"
      footerAction={{ label: 'Sign in', onPress: navigation.goBack }}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...inputPresets.email}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Send code"
        variant="light"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
