import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  changePassword,
  getSignInMethods,
  linkProvider,
  type ProviderName,
  type SignInMethods,
  signOutOtherDevices,
  unlinkProvider,
} from '../../api/generated';
import { changePasswordBody } from '../../api/generated/requestSchemas';
import { sendWithFreshSignIn } from '../../stores/reauthenticationStore';
import { useProviderMutation } from '../Auth/useProviders';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';

const queryKey = ['signInMethods'];

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => getSignInMethods({ signal }),
    staleTime: 0,
  });
}

export function useLinkProvider(): ApiMutation<ProviderName> {
  return useProviderMutation((grant) => sendWithFreshSignIn(() => linkProvider(grant)), {
    successMessage: 'Sign-in linked',
    onSuccess: useRefreshMethods(),
  });
}

export function useUnlinkProvider(): ApiMutation<ProviderName> {
  return useApiMutation({
    mutationFn: (provider: ProviderName) => sendWithFreshSignIn(() => unlinkProvider(provider)),
    successMessage: 'Sign-in unlinked',
    onSuccess: useRefreshMethods(),
  });
}

export function useChangePasswordForm(onSaved: () => void): SchemaForm<typeof changePasswordBody> {
  return useApiForm({
    schema: changePasswordBody,
    defaultValues: { password: '' },
    mutationFn: (values) => sendWithFreshSignIn(() => changePassword(values)),
    successMessage: 'Password saved',
    onSuccess: useRefreshMethods(),
    onSaved,
  });
}

export function useSignOutOtherDevices(): ApiMutation {
  return useApiMutation({
    mutationFn: () => signOutOtherDevices(),
    successMessage: 'Your other devices are signed out',
  });
}

function useRefreshMethods(): () => void {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey });
}
