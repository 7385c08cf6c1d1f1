import type { ReactNode } from 'react';

import AmountRow from './AmountRow';
import type { PaymentResponse } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useHasPermission, useWorkspace } from '../../hooks/Common/useSession';
import { getReversalSubmission } from '../../hooks/Sales/usePayments';
import { formatDate, formatShortDate, getIsoDateInTimeZone } from '../../utils/dates';
import { PAYMENT_METHODS } from '../../utils/salesLabels';
import { joinDetails } from '../../utils/text';
import ActionSheet from '../Common/ActionSheet';
import IconTile from '../Common/IconTile';
import PromptSheet from '../Common/PromptSheet';
import PropertyRow from '../Common/PropertyRow';

interface PaymentRowProps {
  payment: PaymentResponse;
}

export default function PaymentRow({ payment }: PaymentRowProps): ReactNode {
  const canWrite = useHasPermission('write_invoices');
  const getMemberName = useGetMemberName();
  const detailSheet = useDisclosure();
  const reversalSheet = useDisclosure();
  const amount = useFormatMoney()(payment.amount);
  const paymentDate = getIsoDateInTimeZone(payment.paidAt, useWorkspace().timeZone);
  const { label, icon } = PAYMENT_METHODS[payment.method];
  const { externalRef, reversedAt, reversalReason } = payment;
  return (
    <>
      <AmountRow
        title={label}
        subtitle={joinDetails(formatShortDate(paymentDate), externalRef)}
        amount={amount}
        amountColor={reversedAt ? 'textMuted' : 'success'}
        badge={reversedAt ? { label: 'Reversed', variant: 'neutral' } : undefined}
        leading={<IconTile icon={icon} color="textSecondary" />}
        onPress={detailSheet.open}
      />
      <ActionSheet
        title={joinDetails(label, amount)}
        isOpen={detailSheet.isOpen}
        actions={[
          canWrite &&
            !reversedAt && {
              label: 'Reverse payment',
              icon: 'undo-variant',
              isDestructive: true,
              onPress: reversalSheet.open,
            },
        ]}
        onClose={detailSheet.close}
      >
        <PropertyRow label="Paid on" value={formatDate(paymentDate)} />
        {externalRef && <PropertyRow label="Reference" value={externalRef} />}
        <PropertyRow label="Added by" value={getMemberName(payment.recordedBy)} />
        {reversedAt && (
          <PropertyRow
            label="Reversed"
            value={joinDetails(formatDate(reversedAt), getMemberName(payment.reversedBy))}
          />
        )}
        {reversalReason && <PropertyRow label="Reason" value={reversalReason} />}
      </ActionSheet>
      {reversalSheet.isOpen && (
        <PromptSheet
          title={`Reverse ${amount}?`}
          label="Reason"
          hint="The payment stays listed, and its amount is due again."
          submitLabel="Reverse"
          isDestructive
          submission={getReversalSubmission(payment.id)}
          onClose={reversalSheet.close}
        />
      )}
    </>
  );
}
