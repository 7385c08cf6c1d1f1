import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import {
  type EventType,
  getSigningPreview,
  revokeSigningRequest,
  type SigningPreview,
  signInPerson,
} from '../../api/generated';
import { signInPersonBody } from '../../api/generated/requestSchemas';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useAppNavigation } from '../Common/useAppNavigation';

const signatureSchema = signInPersonBody
  .omit({ docHash: true })
  .required()
  .refine(({ method, path }) => method === 'typed' || path !== '', {
    path: ['path'],
    message: 'Draw your signature in the box.',
  });

const SIGNING_CHANGES: EventType[] = [
  'quotation.changed',
  'deal.changed',
  'document.changed',
  'inventory.changed',
];

export type SignatureForm = SchemaForm<typeof signatureSchema>;

export function useSigningPreview(signingRequestId: string): UseQueryResult<SigningPreview> {
  return useQuery({
    queryKey: ['signingPreview', signingRequestId],
    queryFn: ({ signal }) => getSigningPreview(signingRequestId, { signal }),
    meta: { isPersisted: false },
  });
}

export function useSignatureForm(signingRequestId: string, preview: SigningPreview): SignatureForm {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: signatureSchema,
    defaultValues: { signerName: '', method: 'drawn', path: '' },
    mutationFn: async (values) =>
      signInPerson(signingRequestId, { ...values, docHash: await hashPreview(preview) }),
    changes: SIGNING_CHANGES,
    successMessage: 'Signature saved',
    onSaved: navigation.goBack,
  });
}

export function useRevokeSigningRequest(): ApiMutation<string, void> {
  return useApiMutation({
    mutationFn: revokeSigningRequest,
    changes: SIGNING_CHANGES,
    successMessage: 'Request withdrawn',
  });
}

/** A PDF is shown as images that the server draws from the file, so its hash comes with them. */
async function hashPreview({ quotation, pdf }: SigningPreview): Promise<string> {
  return pdf?.docHash ?? digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(quotation));
}
