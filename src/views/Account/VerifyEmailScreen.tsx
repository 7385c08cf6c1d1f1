import type { ReactNode } from 'react';

import AppText from '../../components/Common/AppText';
import Button from '../../components/Common/Button';
import FormScreen from '../../components/Common/FormScreen';
import FormTextField from '../../components/Common/FormTextField';
import { inputPresets } from '../../config/inputs';
import { useSendVerificationCode, useVerifyEmailForm } from '../../hooks/Account/useEmailForms';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { ScreenProps } from '../../types/routes';

export default function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { email } = useCurrentUser();
  const form = useVerifyEmailForm(navigation.goBack);
  const sendCode = useSendVerificationCode('New code sent');
  return (
    <FormScreen title="Verify your email" form={form} submitLabel="Verify email">
      <AppText color="textSecondary">Enter the code that we sent to {email}.</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        {...inputPresets.code}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label="Send a new code"
        variant="text"
        isLoading={sendCode.isPending}
        onPress={sendCode.mutate}
      />
    </FormScreen>
  );
}
