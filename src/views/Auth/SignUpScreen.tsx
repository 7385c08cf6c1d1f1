import type { ReactNode } from 'react';

import AuthLayout from '../../components/Auth/AuthLayout';
import NewPasswordField from '../../components/Auth/NewPasswordField';
import Button from '../../components/Common/Button';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps, inputPresets } from '../../config/inputs';
import { useSignUpForm } from '../../hooks/Auth/useAuthForms';
import type { ScreenProps } from '../../types/routes';

export default function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const form = useSignUpForm();
  return (
    <AuthLayout
      title="Create account"
      subtitle="One account for all your workspaces"
      footerPrompt="Already have an account?"
      footerAction={{ label: 'Sign in', onPress: navigation.goBack }}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Full name"
        {...inputPresets.name}
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...inputPresets.email}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Create account"
        variant="light"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
