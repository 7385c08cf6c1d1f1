import type { ReactNode } from 'react';

import { getLossReasonSubmission } from '../../hooks/Sales/useDeals';
import PromptSheet from '../Common/PromptSheet';

interface LossReasonSheetProps {
  dealId: string;
  initialText?: string;
  onClose: () => void;
}

export default function LossReasonSheet({
  dealId,
  ...sheetProps
}: LossReasonSheetProps): ReactNode {
  return (
    <PromptSheet
      {...sheetProps}
      title="Why was this deal lost?"
      label="Reason"
      placeholder="Price, timing, a competitor…"
      submitLabel="Save reason"
      submission={getLossReasonSubmission(dealId)}
    />
  );
}
