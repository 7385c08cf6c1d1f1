import type { ReactNode } from 'react';

import type { DocumentResponse } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useRequestSignature } from '../../hooks/Documents/useDocuments';
import ActionBar from '../Common/ActionBar';
import Button from '../Common/Button';
import PendingSignatureBar from '../Signing/PendingSignatureBar';
import SigningLinkSheet from '../Signing/SigningLinkSheet';

interface DocumentSigningBarProps {
  document: DocumentResponse;
}

export default function DocumentSigningBar({ document }: DocumentSigningBarProps): ReactNode {
  const { id, file, signingRequest } = document;
  const linkSheet = useDisclosure();
  const request = useRequestSignature(id);
  if (file.mime !== 'application/pdf' || signingRequest?.status === 'signed') {
    return null;
  }
  if (signingRequest?.status !== 'pending') {
    return (
      <ActionBar>
        <Button
          label="Request signature"
          icon="draw"
          isLoading={request.isPending}
          onPress={() => request.mutate(undefined, { onSuccess: linkSheet.open })}
        />
      </ActionBar>
    );
  }
  return (
    signingRequest.signingUrl && (
      <>
        <PendingSignatureBar signingRequestId={signingRequest.id} onShareLink={linkSheet.open} />
        <SigningLinkSheet
          isOpen={linkSheet.isOpen}
          signingRequest={signingRequest}
          subjectName={file.name}
          onClose={linkSheet.close}
        />
      </>
    )
  );
}
