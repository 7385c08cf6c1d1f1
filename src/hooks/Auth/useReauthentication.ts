import { useProviderMutation } from './useProviders';
import {
  type ProviderName,
  reauthenticateWithPassword,
  reauthenticateWithProvider,
} from '../../api/generated';
import { reauthenticateWithPasswordBody } from '../../api/generated/requestSchemas';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import type { ApiMutation } from '../Common/useApiMutation';

interface Reauthentication {
  passwordForm: SchemaForm<typeof reauthenticateWithPasswordBody>;
  providerMutation: ApiMutation<ProviderName>;
}

export function useReauthentication(onSuccess: () => void): Reauthentication {
  return {
    passwordForm: useApiForm({
      schema: reauthenticateWithPasswordBody,
      defaultValues: { password: '' },
      mutationFn: reauthenticateWithPassword,
      onSuccess,
    }),
    providerMutation: useProviderMutation(reauthenticateWithProvider, { onSuccess }),
  };
}
