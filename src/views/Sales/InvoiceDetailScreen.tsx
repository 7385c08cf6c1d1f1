import type { ReactNode } from 'react';

import RecordScreen from '../../components/Common/RecordScreen';
import InvoiceActionBar from '../../components/Sales/InvoiceActionBar';
import InvoiceContent from '../../components/Sales/InvoiceContent';
import InvoiceHeaderActions from '../../components/Sales/InvoiceHeaderActions';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useInvoice } from '../../hooks/Sales/useInvoices';
import type { ScreenProps } from '../../types/routes';
import { getInvoiceTitle } from '../../utils/salesLabels';

export default function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactNode {
  const canWrite = useHasPermission('write_invoices');
  const invoiceQuery = useInvoice(route.params.invoiceId);
  return (
    <RecordScreen
      query={invoiceQuery}
      title="Invoice"
      getHeading={(invoice) => ({
        title: getInvoiceTitle(invoice),
        subtitle: invoice.customerName,
      })}
      renderActions={(invoice) => <InvoiceHeaderActions invoice={invoice} />}
      renderFooter={(invoice) => canWrite && <InvoiceActionBar invoice={invoice} />}
    >
      {(invoice) => <InvoiceContent invoice={invoice} />}
    </RecordScreen>
  );
}
