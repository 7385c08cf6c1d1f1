import type { ReactNode } from 'react';

import SendPrompt from './SendPrompt';
import type { QuotationResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useConvertQuotation } from '../../hooks/Sales/useInvoices';
import { useSendQuotation } from '../../hooks/Sales/useQuotations';
import { useSendPrompt } from '../../hooks/Sales/useSendPrompt';
import ActionBar from '../Common/ActionBar';
import Button from '../Common/Button';
import PendingSignatureBar from '../Signing/PendingSignatureBar';

interface QuotationActionBarProps {
  quotation: QuotationResponse;
  onShareLink: () => void;
}

/** The next step for a quotation in each status. */
export default function QuotationActionBar({
  quotation,
  onShareLink,
}: QuotationActionBarProps): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const canInvoice = useHasPermission('write_invoices');
  const sending = useSendQuotation(quotation.id);
  const conversion = useConvertQuotation(quotation.id);
  const { status, signingRequest } = quotation;
  const handleSend = (): void => sending.mutate(undefined, { onSuccess: onShareLink });
  const prompt = useSendPrompt(handleSend, { needsConfirmation: false });
  const handleEdit = (): void =>
    navigation.navigate('QuotationForm', { quotationId: quotation.id, source: quotation });

  if (status === 'signed') {
    return (
      canInvoice && (
        <ActionBar>
          <Button
            label="Create invoice"
            isLoading={conversion.isPending}
            onPress={conversion.mutate}
          />
        </ActionBar>
      )
    );
  }
  if (status === 'invoiced' || !canWrite) {
    return null;
  }
  if (signingRequest?.status === 'pending') {
    return <PendingSignatureBar signingRequestId={signingRequest.id} onShareLink={onShareLink} />;
  }
  if (status !== 'draft') {
    return (
      <ActionBar>
        <Button label="Revise quotation" onPress={handleEdit} />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar>
        <Button label="Edit" variant="secondary" onPress={handleEdit} />
        <Button
          label="Send for signature"
          isLoading={sending.isPending}
          onPress={prompt.requestSend}
        />
      </ActionBar>
      <SendPrompt prompt={prompt} />
    </>
  );
}
