import type { ReactNode } from 'react';

import { styles } from './styles/signInStyles';
import AuthLayout from '../../components/Auth/AuthLayout';
import ProviderButtons from '../../components/Auth/ProviderButtons';
import Button from '../../components/Common/Button';
import FormTextField from '../../components/Common/FormTextField';
import { getNextFieldProps, inputPresets } from '../../config/inputs';
import { useSignInForm } from '../../hooks/Auth/useAuthForms';
import { useConfiguredProviders, useProviderSignIn } from '../../hooks/Auth/useProviders';
import { useLaunchStore } from '../../stores/launchStore';
import type { ScreenProps } from '../../types/routes';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const form = useSignInForm();
  const hasInvite = useLaunchStore(({ inviteCode }) => inviteCode !== null);
  const providers = useConfiguredProviders();
  const providerSignIn = useProviderSignIn();
  return (
    <AuthLayout
      title="Crewlane"
      subtitle={
        hasInvite
          ? 'Sign in or create an account to join your team'
          : 'Chat, projects and sales in one place'
      }
      footerPrompt="New to Crewlane?"
      footerAction={{ label: 'Create account', onPress: () => navigation.navigate('SignUp') }}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        {...inputPresets.email}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        {...inputPresets.currentPassword}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Forgot password?"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        style={styles.forgotButton}
      />
      <Button
        label="Sign in"
        variant="light"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <ProviderButtons providers={providers} mutation={providerSignIn} />
    </AuthLayout>
  );
}
