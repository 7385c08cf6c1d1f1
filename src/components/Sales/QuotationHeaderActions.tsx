import type { ReactNode } from 'react';

import type { QuotationResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useConvertQuotation } from '../../hooks/Sales/useInvoices';
import { useDeleteQuotation } from '../../hooks/Sales/useQuotations';
import { useSharePdf } from '../../hooks/Sales/useSharePdf';
import { useRevokeSigningRequest } from '../../hooks/Signing/useSigning';
import ShareToChannelSheet from '../Chat/ShareToChannelSheet';
import ConfirmingMenuButton, { createDeleteAction } from '../Common/ConfirmingMenuButton';
import IconButton from '../Common/IconButton';
import { createWithdrawAction } from '../Signing/withdrawAction';

interface QuotationHeaderActionsProps {
  quotation: QuotationResponse;
}

export default function QuotationHeaderActions({
  quotation,
}: QuotationHeaderActionsProps): ReactNode {
  const { id, number, status, signingRequest } = quotation;
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const canInvoice = useHasPermission('write_invoices');
  const channelSheet = useDisclosure();
  const { sharePdf, isPreparing } = useSharePdf(`/api/quotations/${id}/pdf`, `Quotation ${number}`);
  const conversion = useConvertQuotation(id);
  const deletion = useDeleteQuotation(id);
  const revocation = useRevokeSigningRequest();
  const canEdit = canWrite && status !== 'signed' && status !== 'invoiced';
  return (
    <>
      <IconButton
        icon="export-variant"
        label="Share PDF"
        isDisabled={isPreparing}
        onPress={sharePdf}
      />
      <ConfirmingMenuButton
        actions={[
          canEdit && {
            label: 'Edit quotation',
            icon: 'pencil-outline',
            onPress: () =>
              navigation.navigate('QuotationForm', { quotationId: id, source: quotation }),
          },
          canWrite && {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: () => navigation.navigate('QuotationForm', { source: quotation }),
          },
          {
            label: 'Share to channel',
            icon: 'message-arrow-right-outline',
            onPress: channelSheet.open,
          },
          {
            label: 'View customer',
            icon: 'domain',
            onPress: () =>
              navigation.navigate('CustomerDetail', { customerId: quotation.customerId }),
          },
          canInvoice &&
            (status === 'draft' || status === 'sent') && {
              label: 'Convert to invoice',
              icon: 'receipt-text-outline',
              confirmation: {
                title: 'Invoice without a signature?',
                message: 'The quotation can’t be signed or edited afterwards.',
                confirmLabel: 'Convert',
              },
              onPress: conversion.mutate,
            },
          createWithdrawAction(signingRequest, revocation.mutate),
          canEdit &&
            createDeleteAction(
              'quotation',
              deletion.mutate,
              'Any link that you sent stops working. This can’t be undone.',
            ),
        ]}
      />
      <ShareToChannelSheet
        isOpen={channelSheet.isOpen}
        recordType="quotation"
        recordId={id}
        onClose={channelSheet.close}
      />
    </>
  );
}
