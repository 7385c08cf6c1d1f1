import type { ReactNode } from 'react';

import FormScreen from '../../components/Common/FormScreen';
import PaymentFields from '../../components/Sales/PaymentFields';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useInvoice } from '../../hooks/Sales/useInvoices';
import { useInvoicePaymentForm } from '../../hooks/Sales/usePayments';
import type { ScreenProps } from '../../types/routes';

export default function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactNode {
  const { data: invoice = route.params.invoice } = useInvoice(route.params.invoice.id);
  const form = useInvoicePaymentForm(invoice);
  const balance = useFormatMoney()(invoice.balance);
  return (
    <FormScreen
      title="Record payment"
      subtitle={`${invoice.number} · Balance ${balance}`}
      form={form}
      submitLabel="Record payment"
      isPadded={false}
      discardTitle="Discard this payment?"
      discardMessage={`It hasn’t been recorded. The balance on ${invoice.number} stays at ${balance}.`}
    >
      <PaymentFields form={form} />
    </FormScreen>
  );
}
