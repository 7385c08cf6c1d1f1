import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import LinkSheet from './LinkSheet';
import SendPrompt, { ISSUE_CONFIRMATION } from './SendPrompt';
import type { InvoiceResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useCreatePaymentLink, useIssueInvoice } from '../../hooks/Sales/useInvoices';
import { useSendPrompt } from '../../hooks/Sales/useSendPrompt';
import { getInvoiceTitle, OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import ActionBar from '../Common/ActionBar';
import Button from '../Common/Button';

interface InvoiceActionBarProps {
  invoice: InvoiceResponse;
}

export default function InvoiceActionBar({ invoice }: InvoiceActionBarProps): ReactNode {
  const { id, status, paymentLinkUrl } = invoice;
  const navigation = useAppNavigation();
  const linkSheet = useDisclosure();
  const issuing = useIssueInvoice(id);
  const issuePrompt = useSendPrompt(issuing.mutate, { needsConfirmation: true });
  const linkCreation = useCreatePaymentLink(id);

  if (status === 'draft') {
    return (
      <>
        <ActionBar>
          <Button
            label="Edit"
            variant="secondary"
            onPress={() => navigation.navigate('InvoiceForm', { invoiceId: id, source: invoice })}
          />
          <Button
            label="Issue invoice"
            isLoading={issuing.isPending}
            onPress={issuePrompt.requestSend}
          />
        </ActionBar>
        <SendPrompt prompt={issuePrompt} confirmation={ISSUE_CONFIRMATION} />
      </>
    );
  }
  if (!OPEN_INVOICE_STATUSES.includes(status)) {
    return null;
  }
  return (
    <>
      <ActionBar>
        <Button
          label={paymentLinkUrl ? 'Share payment link' : 'Create payment link'}
          variant="secondary"
          isLoading={linkCreation.isPending}
          style={styles.button}
          onPress={
            paymentLinkUrl
              ? linkSheet.open
              : () => linkCreation.mutate(undefined, { onSuccess: linkSheet.open })
          }
        />
        <Button
          label="Record payment"
          style={styles.button}
          onPress={() => navigation.navigate('PaymentForm', { invoice })}
        />
      </ActionBar>
      {paymentLinkUrl && (
        <LinkSheet
          title="Payment link"
          isOpen={linkSheet.isOpen}
          url={paymentLinkUrl}
          mail={{
            kind: 'invoice',
            recordId: id,
            subtitle: getInvoiceTitle(invoice),
            email: invoice.customerEmail,
          }}
          onClose={linkSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
