import type { ReactNode } from 'react';

import AmountCard from './AmountCard';
import type { CustomerResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useReceivables } from '../../hooks/Sales/useInvoices';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

interface CustomerBalanceProps {
  customer: CustomerResponse;
}

export default function CustomerBalance({ customer }: CustomerBalanceProps): ReactNode {
  const navigation = useAppNavigation();
  const canWrite = useHasPermission('write_invoices');
  const formatAmount = useFormatMoney();
  const { data: receivables } = useReceivables(customer.id);
  if (!receivables) {
    return null;
  }
  const { openBalance, openCount, overdueBalance, overdueCount } = receivables;
  return (
    <AmountCard label="Open balance" amount={openBalance}>
      <AppText variant="label" color="textMuted">
        {openCount === 0 ? 'No unpaid invoices' : formatCount(openCount, 'unpaid invoice')}
        {overdueCount > 0 && (
          <AppText
            variant="label"
            color="danger"
          >{` · ${formatAmount(overdueBalance)} overdue`}</AppText>
        )}
      </AppText>
      {canWrite && openCount > 0 && (
        <Button
          label="Record payment"
          variant="secondary"
          onPress={() =>
            navigation.navigate('CustomerPaymentForm', {
              customerId: customer.id,
              customerName: customer.name,
            })
          }
        />
      )}
    </AmountCard>
  );
}
