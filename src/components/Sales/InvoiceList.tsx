import type { ReactNode } from 'react';
import { View } from 'react-native';

import FilteredList, { type ListFilter } from './FilteredList';
import InvoiceRow from './InvoiceRow';
import LabeledValue from './LabeledValue';
import { summaryStyles } from './styles/summaryStyles';
import type { ListInvoicesParams } from '../../api/generated';
import { layout } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useInvoices, useReceivables } from '../../hooks/Sales/useInvoices';
import { useListFiltering } from '../../hooks/Sales/useListFiltering';
import { OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';

export default function InvoiceList(): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_invoices');
  const formatAmount = useFormatMoney();
  const filtering = useListFiltering();
  const { data: receivables, isLoadingError, refetch: refetchReceivables } = useReceivables();
  const filters: ListFilter<ListInvoicesParams>[] = [
    { label: 'All', params: {} },
    { label: 'Unpaid', params: { status: OPEN_INVOICE_STATUSES }, count: receivables?.openCount },
    { label: 'Overdue', params: { isOverdue: true }, count: receivables?.overdueCount },
    { label: 'Draft', params: { status: ['draft'] } },
    { label: 'Paid', params: { status: ['paid'] } },
    { label: 'Void', params: { status: ['void'] } },
  ];
  const invoices = useInvoices({
    ...filters[filtering.filterIndex]?.params,
    query: filtering.query,
  });

  function refetchWithReceivables(): ReturnType<typeof invoices.refetch> {
    void refetchReceivables();
    return invoices.refetch();
  }

  return (
    <FilteredList
      query={{ ...invoices, refetch: refetchWithReceivables }}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} showsCustomer />}
      filters={filters}
      filtering={filtering}
      summary={
        !isLoadingError && (
          <View style={[summaryStyles.summary, layout.spreadRow]}>
            <LabeledValue
              label="Unpaid"
              value={receivables ? formatAmount(receivables.openBalance) : '–'}
              isLarge
              style={layout.fill}
            />
            <LabeledValue
              label="Overdue"
              value={receivables ? formatAmount(receivables.overdueBalance) : '–'}
              color={receivables?.overdueCount ? 'danger' : undefined}
              align="right"
              isLarge
              style={layout.fill}
            />
          </View>
        )
      }
      emptyContent={{
        icon: 'receipt-text-outline',
        title: 'No invoices yet',
        message: 'Bill a customer, and track payments until the invoice is settled.',
      }}
      addAction={
        canWrite && { label: 'New invoice', onPress: () => navigation.navigate('InvoiceForm') }
      }
    />
  );
}
