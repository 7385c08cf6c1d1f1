import type { ReactNode } from 'react';

import type { InvoiceResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import {
  useDeleteInvoice,
  useDeletePaymentLink,
  useUndoInvoiceDelivery,
  useVoidInvoice,
} from '../../hooks/Sales/useInvoices';
import { useSharePdf } from '../../hooks/Sales/useSharePdf';
import type { MailKind } from '../../types/routes/sales';
import { getInvoiceTitle, isIssuedInvoice, OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import ShareToChannelSheet from '../Chat/ShareToChannelSheet';
import ConfirmingMenuButton, {
  createDeleteAction,
  type MenuAction,
} from '../Common/ConfirmingMenuButton';
import IconButton from '../Common/IconButton';

interface InvoiceHeaderActionsProps {
  invoice: InvoiceResponse;
}

export default function InvoiceHeaderActions({ invoice }: InvoiceHeaderActionsProps): ReactNode {
  const { id, status } = invoice;
  const title = getInvoiceTitle(invoice);
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_invoices');
  const channelSheet = useDisclosure();
  const { sharePdf, isPreparing } = useSharePdf(`/api/invoices/${id}/pdf`, title);
  const voiding = useVoidInvoice(id);
  const deletion = useDeleteInvoice(id);
  const deliveryUndo = useUndoInvoiceDelivery(id);
  const linkDeletion = useDeletePaymentLink(id);
  const openMailForm = (kind: MailKind): void =>
    navigation.navigate('CustomerMail', {
      kind,
      recordId: id,
      subtitle: title,
      email: invoice.customerEmail,
    });

  const writeActions: (MenuAction | false)[] = [
    isIssuedInvoice(invoice) && {
      label: 'Send by email',
      icon: 'email-outline',
      onPress: () => openMailForm('invoice'),
    },
    OPEN_INVOICE_STATUSES.includes(status) && {
      label: 'Send a reminder',
      icon: 'bell-outline',
      onPress: () => openMailForm('reminder'),
    },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => navigation.navigate('InvoiceForm', { source: invoice }),
    },
    invoice.deliveredAt !== null && {
      label: 'Undo delivery',
      icon: 'undo-variant',
      confirmation: {
        title: 'Undo the delivery?',
        message: 'Its items go back into inventory.',
        confirmLabel: 'Undo',
      },
      onPress: deliveryUndo.mutate,
    },
    invoice.paymentLinkUrl !== null && {
      label: 'Turn off payment link',
      icon: 'link-variant-off',
      confirmation: {
        title: 'Turn off the payment link?',
        message: 'It stops working at once. You can create a new one.',
        confirmLabel: 'Turn off',
      },
      onPress: linkDeletion.mutate,
    },
    isIssuedInvoice(invoice) && {
      label: 'Void invoice',
      icon: 'cancel',
      isDestructive: true,
      confirmation: {
        title: `Void ${invoice.number}?`,
        message: 'It keeps its number and takes no payments. This can’t be undone.',
        confirmLabel: 'Void',
      },
      onPress: voiding.mutate,
    },
    status === 'draft' && createDeleteAction('draft', deletion.mutate),
  ];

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
          {
            label: 'View customer',
            icon: 'domain',
            onPress: () =>
              navigation.navigate('CustomerDetail', { customerId: invoice.customerId }),
          },
          {
            label: 'Share to channel',
            icon: 'message-arrow-right-outline',
            onPress: channelSheet.open,
          },
          ...(canWrite ? writeActions : []),
        ]}
      />
      <ShareToChannelSheet
        isOpen={channelSheet.isOpen}
        recordType="invoice"
        recordId={id}
        onClose={channelSheet.close}
      />
    </>
  );
}
