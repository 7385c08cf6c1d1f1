import type { ReactNode } from 'react';

import InvoiceRow from './InvoiceRow';
import RelatedRecords, { RELATED_PAGE_SIZE } from './RelatedRecords';
import type { ListInvoicesParams } from '../../api/generated';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useInvoices } from '../../hooks/Sales/useInvoices';

interface RelatedInvoicesProps {
  title?: string;
  filter: Pick<ListInvoicesParams, 'customerId' | 'quotationId'>;
  onAdd?: () => void;
}

export default function RelatedInvoices({
  title = 'Invoices',
  filter,
  onAdd,
}: RelatedInvoicesProps): ReactNode {
  const canWrite = useHasPermission('write_invoices');
  const invoices = useInvoices({ ...filter, limit: RELATED_PAGE_SIZE });
  return (
    <RelatedRecords
      title={title}
      query={invoices}
      emptyLabel="No invoices yet."
      addAction={canWrite && onAdd && { label: 'New invoice', onPress: onAdd }}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
    />
  );
}
