import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import ProviderButtons from './ProviderButtons';
import { inputPresets } from '../../config/inputs';
import { layout } from '../../config/theme';
import { useSignInMethods } from '../../hooks/Account/useSignInMethods';
import { useReauthentication } from '../../hooks/Auth/useReauthentication';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import FormTextField from '../Common/FormTextField';

interface ReauthenticationFormProps {
  onSuccess: () => void;
}

export default function ReauthenticationForm({ onSuccess }: ReauthenticationFormProps): ReactNode {
  const { hasPassword = true, linkedProviders = [] } = useSignInMethods().data ?? {};
  const { passwordForm, providerMutation } = useReauthentication(onSuccess);
  return (
    <ScrollView contentContainerStyle={layout.screenContent} keyboardShouldPersistTaps="handled">
      <AppText color="textSecondary">Sign in again to make this change.</AppText>
      {hasPassword && (
        <>
          <FormTextField
            control={passwordForm.control}
            name="password"
            label="Current password"
            {...inputPresets.currentPassword}
            returnKeyType="go"
            onSubmitEditing={passwordForm.submitForm}
          />
          <Button
            label="Confirm"
            isLoading={passwordForm.isSubmitting}
            onPress={passwordForm.submitForm}
          />
        </>
      )}
      <ProviderButtons
        providers={linkedProviders}
        mutation={providerMutation}
        hasDivider={hasPassword}
      />
    </ScrollView>
  );
}
