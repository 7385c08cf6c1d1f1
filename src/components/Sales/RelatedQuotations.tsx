import type { ReactNode } from 'react';

import QuotationRow from './QuotationRow';
import RelatedRecords, { RELATED_PAGE_SIZE } from './RelatedRecords';
import type { ListQuotationsParams } from '../../api/generated';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useQuotations } from '../../hooks/Sales/useQuotations';

interface RelatedQuotationsProps {
  filter: Pick<ListQuotationsParams, 'customerId' | 'dealId'>;
  onAdd?: () => void;
}

export default function RelatedQuotations({ filter, onAdd }: RelatedQuotationsProps): ReactNode {
  const canWrite = useHasPermission('write_sales');
  const quotations = useQuotations({ ...filter, limit: RELATED_PAGE_SIZE });
  return (
    <RelatedRecords
      title="Quotations"
      query={quotations}
      emptyLabel="No quotations yet."
      addAction={canWrite && onAdd && { label: 'New quotation', onPress: onAdd }}
      renderItem={(quotation) => <QuotationRow quotation={quotation} />}
    />
  );
}
