import type { ReactNode } from 'react';

import ConfirmingMenuButton, {
  createDeleteAction,
} from '../../components/Common/ConfirmingMenuButton';
import IconButton from '../../components/Common/IconButton';
import RecordScreen from '../../components/Common/RecordScreen';
import CustomerOverview from '../../components/Sales/CustomerOverview';
import RelatedDeals from '../../components/Sales/RelatedDeals';
import RelatedInvoices from '../../components/Sales/RelatedInvoices';
import RelatedQuotations from '../../components/Sales/RelatedQuotations';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useCustomer, useDeleteCustomer } from '../../hooks/Sales/useCustomers';
import type { ScreenProps } from '../../types/routes';

export default function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactNode {
  const { customerId } = route.params;
  const canWrite = useHasPermission('write_sales');
  const canReadInvoices = useHasPermission('read_invoices');
  const customerQuery = useCustomer(customerId);
  const deletion = useDeleteCustomer(customerId);
  return (
    <RecordScreen
      query={customerQuery}
      title="Customer"
      renderActions={(customer) =>
        canWrite && (
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit customer"
              onPress={() => navigation.navigate('CustomerForm', { customer })}
            />
            <ConfirmingMenuButton actions={[createDeleteAction('customer', deletion.mutate)]} />
          </>
        )
      }
    >
      {(customer) => (
        <>
          <CustomerOverview customer={customer} />
          <RelatedDeals
            filter={{ customerId }}
            onAdd={() => navigation.navigate('DealForm', { customer })}
          />
          <RelatedQuotations filter={{ customerId }} />
          {canReadInvoices && (
            <RelatedInvoices
              filter={{ customerId }}
              onAdd={() =>
                navigation.navigate('InvoiceForm', {
                  source: { customerId, customerName: customer.name },
                })
              }
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
