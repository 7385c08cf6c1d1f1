import { useQuery } from '@tanstack/react-query';

import {
  listProviders,
  type ProviderGrant,
  type ProviderName,
  signInWithProvider,
} from '../../api/generated';
import { obtainProviderGrant } from '../../api/providerGrant';
import { startSession } from '../../stores/sessionStore';
import {
  type ApiMutation,
  type ApiMutationOptions,
  useApiMutation,
} from '../Common/useApiMutation';
import { useServices } from '../Common/useServices';

/** Returns the providers that the server's operator has configured. */
export function useConfiguredProviders(): ProviderName[] {
  const { data } = useQuery({
    queryKey: ['providers'],
    queryFn: ({ signal }) => listProviders({ signal }),
  });
  return data?.providers ?? [];
}

/** Signs the user in at a provider, and passes the grant to `redeemGrant`. */
export function useProviderMutation<Result>(
  redeemGrant: (grant: ProviderGrant) => Promise<Result>,
  options: Omit<ApiMutationOptions<ProviderName, Result>, 'mutationFn'>,
): ApiMutation<ProviderName> {
  const { authBrowser } = useServices();
  return useApiMutation({
    ...options,
    mutationFn: async (provider) => redeemGrant(await obtainProviderGrant(authBrowser, provider)),
  });
}

export function useProviderSignIn(): ApiMutation<ProviderName> {
  return useProviderMutation(signInWithProvider, { onSuccess: startSession });
}
