import type { ReactNode } from 'react';

import type { SigningRequestResponse } from '../../api/generated';
import type { BottomSheetProps } from '../Common/BottomSheet';
import LinkSheet from '../Sales/LinkSheet';

interface SigningLinkSheetProps extends BottomSheetProps {
  signingRequest: SigningRequestResponse | null;
  subjectName: string;
  email?: string | null;
}

export default function SigningLinkSheet({
  signingRequest,
  subjectName,
  email = null,
  ...sheetProps
}: SigningLinkSheetProps): ReactNode {
  if (!signingRequest?.signingUrl) {
    return null;
  }
  return (
    <LinkSheet
      {...sheetProps}
      title="Send the signing link"
      url={signingRequest.signingUrl}
      mail={{ kind: 'signingLink', recordId: signingRequest.id, subtitle: subjectName, email }}
    />
  );
}
