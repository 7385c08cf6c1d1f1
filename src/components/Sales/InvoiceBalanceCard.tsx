import type { ReactNode } from 'react';
import { View } from 'react-native';

import AmountCard from './AmountCard';
import LabeledValue from './LabeledValue';
import { summaryStyles } from './styles/summaryStyles';
import type { InvoiceResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatDate } from '../../utils/dates';
import { describeDueDate } from '../../utils/deadlines';
import { calculateFraction } from '../../utils/money';
import { getInvoiceBadge, isIssuedInvoice, OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import AppText from '../Common/AppText';
import ProgressBar from '../Common/ProgressBar';

interface InvoiceBalanceCardProps {
  invoice: InvoiceResponse;
}

export default function InvoiceBalanceCard({ invoice }: InvoiceBalanceCardProps): ReactNode {
  const navigation = useAppNavigation();
  const formatAmount = useFormatMoney();
  const today = useWorkspaceToday();
  const { status, total, paidAmount, dueDate, quotationId, quotationNumber } = invoice;
  const hasBalance = isIssuedInvoice(invoice);
  return (
    <AmountCard
      label={hasBalance ? 'Balance due' : 'Invoice total'}
      amount={hasBalance ? invoice.balance : total}
      badge={getInvoiceBadge(invoice)}
      facts={
        <>
          <LabeledValue
            label={status === 'draft' ? 'Issue date' : 'Issued'}
            value={formatDate(invoice.issueDate)}
          />
          <LabeledValue
            label={OPEN_INVOICE_STATUSES.includes(status) ? describeDueDate(dueDate, today) : 'Due'}
            value={formatDate(dueDate)}
            color={invoice.isOverdue ? 'danger' : undefined}
            align={quotationId ? undefined : 'right'}
          />
          {quotationId && quotationNumber && (
            <LabeledValue
              label="Quotation"
              value={quotationNumber}
              align="right"
              onPress={() => navigation.navigate('QuotationDetail', { quotationId })}
            />
          )}
        </>
      }
    >
      {hasBalance && (
        <>
          <ProgressBar
            label="Share paid"
            fraction={calculateFraction(paidAmount, total)}
            color="success"
          />
          <View style={summaryStyles.figures}>
            <AppText variant="label" color="textSecondary">
              <AppText variant="label" weight="semibold" color="success">
                {formatAmount(paidAmount)}
              </AppText>{' '}
              paid
            </AppText>
            <AppText variant="label" color="textMuted">
              of {formatAmount(total)}
            </AppText>
          </View>
        </>
      )}
    </AmountCard>
  );
}
