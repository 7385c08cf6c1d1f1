import { queryOptions, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  type BillingProfileResponse,
  type FileAssetResponse,
  getBillingProfile,
  updateBillingProfile,
} from '../../api/generated';
import { updateBillingProfileBody } from '../../api/generated/requestSchemas';
import { uploadLocalFile } from '../../api/transfers';
import type { LocalFile } from '../../types/files';
import { allowBlank } from '../../utils/formSchemas';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useServices } from '../Common/useServices';
import { useWorkspace } from '../Common/useSession';

const billingProfileSchema = updateBillingProfileBody.extend({
  checkoutUrl: allowBlank(updateBillingProfileBody.shape.checkoutUrl.options[0]),
});

/** Only an admin can read the profile. */
export const billingProfileQuery = queryOptions({
  queryKey: ['billingProfile'],
  queryFn: ({ signal }) => getBillingProfile({ signal }),
  meta: { refreshOn: ['billing_profile.changed', 'workspace.changed'] },
});

export function useBillingProfile(): UseQueryResult<BillingProfileResponse> {
  return useQuery({ ...billingProfileQuery, enabled: useWorkspace().isAdmin });
}

export function useBillingProfileForm({
  legalName,
  address,
  taxNumber,
  paymentInstructions,
  checkoutUrl,
  logo,
}: BillingProfileResponse): SchemaForm<typeof billingProfileSchema> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return useApiForm({
    schema: billingProfileSchema,
    defaultValues: {
      legalName,
      address,
      taxNumber,
      paymentInstructions,
      checkoutUrl: checkoutUrl ?? '',
      logoFileId: logo?.id ?? null,
    },
    mutationFn: updateBillingProfile,
    onSuccess: (profile) => queryClient.setQueryData(billingProfileQuery.queryKey, profile),
    successMessage: 'Billing profile saved',
    onSaved: navigation.goBack,
  });
}

export function useUploadLogo(
  onUploaded: (file: FileAssetResponse) => void,
): ApiMutation<LocalFile, FileAssetResponse> {
  const { fileSystem } = useServices();
  return useApiMutation({
    mutationFn: (file: LocalFile) => uploadLocalFile(fileSystem, file),
    onSuccess: onUploaded,
  });
}
