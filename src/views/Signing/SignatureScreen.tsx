import type { ReactNode } from 'react';

import FormQueryBoundary from '../../components/Common/FormQueryBoundary';
import InPersonSignatureForm from '../../components/Signing/InPersonSignatureForm';
import { useSigningPreview } from '../../hooks/Signing/useSigning';
import type { ScreenProps } from '../../types/routes';

export default function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactNode {
  const { signingRequestId } = route.params;
  const previewQuery = useSigningPreview(signingRequestId);
  return (
    <FormQueryBoundary title="Review and sign" query={previewQuery}>
      {(preview) => <InPersonSignatureForm signingRequestId={signingRequestId} preview={preview} />}
    </FormQueryBoundary>
  );
}
