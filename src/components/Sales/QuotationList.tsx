import type { ReactNode } from 'react';

import DealPicker from './DealPicker';
import FilteredList, { type ListFilter } from './FilteredList';
import QuotationRow from './QuotationRow';
import type { DealSummary, ListQuotationsParams } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useListFiltering } from '../../hooks/Sales/useListFiltering';
import { createQuotationFormParams, useQuotations } from '../../hooks/Sales/useQuotations';
import { listLabelOptions, QUOTATION_STATUS_BADGES } from '../../utils/salesLabels';
import BottomSheet from '../Common/BottomSheet';

const FILTERS: ListFilter<ListQuotationsParams>[] = [
  { label: 'All', params: {} },
  ...listLabelOptions(QUOTATION_STATUS_BADGES).map(({ label, value }) => ({
    label,
    params: { status: value },
  })),
];

export default function QuotationList(): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_sales');
  const filtering = useListFiltering();
  const quotations = useQuotations({
    ...FILTERS[filtering.filterIndex]?.params,
    query: filtering.query,
  });
  const dealSheet = useDisclosure();

  function handleSelectDeal(deal: DealSummary | null): void {
    dealSheet.close();
    if (deal) {
      navigation.navigate('QuotationForm', createQuotationFormParams(deal));
    } else {
      navigation.navigate('DealForm');
    }
  }

  return (
    <>
      <FilteredList
        query={quotations}
        renderRow={(quotation) => <QuotationRow quotation={quotation} showsCustomer />}
        filters={FILTERS}
        filtering={filtering}
        emptyContent={{
          icon: 'file-sign',
          title: 'No quotations yet',
          message: 'Price a deal and send a link. Your customer signs without an account.',
        }}
        addAction={canWrite && { label: 'New quotation', onPress: dealSheet.open }}
      />
      <BottomSheet
        title="Which deal is it for?"
        isTall
        isOpen={dealSheet.isOpen}
        onClose={dealSheet.close}
      >
        <DealPicker onSelect={handleSelectDeal} />
      </BottomSheet>
    </>
  );
}
