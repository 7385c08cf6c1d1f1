import type { ReactNode } from 'react';

import DealRow from './DealRow';
import RelatedRecords, { RELATED_PAGE_SIZE } from './RelatedRecords';
import type { ListDealsParams } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useDeals } from '../../hooks/Sales/useDeals';

interface RelatedDealsProps {
  title?: string;
  filter: Pick<ListDealsParams, 'customerId' | 'leadId'>;
  onAdd?: () => void;
}

export default function RelatedDeals({
  title = 'Deals',
  filter,
  onAdd,
}: RelatedDealsProps): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const deals = useDeals({ ...filter, limit: RELATED_PAGE_SIZE });
  return (
    <RelatedRecords
      title={title}
      query={deals}
      emptyLabel="No deals yet."
      addAction={canWrite && onAdd && { label: 'New deal', onPress: onAdd }}
      renderItem={(deal) => (
        <DealRow
          deal={deal}
          onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        />
      )}
    />
  );
}
