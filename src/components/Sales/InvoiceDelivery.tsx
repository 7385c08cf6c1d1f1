import type { ReactNode } from 'react';

import StatusCard from './StatusCard';
import { getErrorMessage } from '../../api/errors';
import type { InvoiceResponse } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useDeliverInvoice } from '../../hooks/Sales/useInvoices';
import { playHaptic } from '../../services/feedback';
import { formatDateTime } from '../../utils/dates';
import { isIssuedInvoice } from '../../utils/salesLabels';
import Button from '../Common/Button';
import ConfirmDialog from '../Common/ConfirmDialog';
import FieldError from '../Common/FieldError';

interface InvoiceDeliveryProps {
  invoice: InvoiceResponse;
}

/** Shown for an issued invoice that has stock items. */
export default function InvoiceDelivery({ invoice }: InvoiceDeliveryProps): ReactNode {
  const canWrite = useHasPermission('write_invoices');
  const dialog = useDisclosure();
  // A list of short items is too long for a toast, so the error stays in the card.
  const delivery = useDeliverInvoice(invoice.id, () => playHaptic('error'));
  if (invoice.deliveredAt) {
    return (
      <StatusCard
        icon="truck-check-outline"
        color="success"
        title="Delivered"
        message={`${formatDateTime(invoice.deliveredAt)} · Stock was deducted`}
      />
    );
  }
  if (!isIssuedInvoice(invoice) || !invoice.lines.some(({ itemId }) => itemId)) {
    return null;
  }
  return (
    <StatusCard
      icon="truck-outline"
      color="accentText"
      title="Not delivered yet"
      message="Its stock is set aside until it’s delivered."
    >
      <FieldError message={delivery.error ? getErrorMessage(delivery.error) : undefined} />
      {canWrite && (
        <Button
          label="Mark as delivered"
          variant="secondary"
          isLoading={delivery.isPending}
          onPress={dialog.open}
        />
      )}
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title="Mark as delivered?"
        message="The items are deducted from inventory."
        confirmLabel="Deduct stock"
        onConfirm={delivery.mutate}
        onClose={dialog.close}
      />
    </StatusCard>
  );
}
