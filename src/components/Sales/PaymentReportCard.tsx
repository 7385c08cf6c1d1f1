import type { ReactNode } from 'react';

import StatusCard from './StatusCard';
import type { PaymentReportResponse } from '../../api/generated';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useConfirmPaymentReport, useDismissPaymentReport } from '../../hooks/Sales/usePayments';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import Button from '../Common/Button';
import ButtonGroup from '../Common/ButtonGroup';

interface PaymentReportCardProps {
  report: PaymentReportResponse;
}

export default function PaymentReportCard({ report }: PaymentReportCardProps): ReactNode {
  const canWrite = useHasPermission('write_invoices');
  const formatAmount = useFormatMoney();
  const confirmation = useConfirmPaymentReport(report.id);
  const dismissal = useDismissPaymentReport(report.id);
  return (
    <StatusCard
      icon="cash-clock"
      color="warning"
      title={`Customer reported ${formatAmount(report.amount)}`}
      message={`${joinDetails(formatDateTime(report.createdAt), report.reference)}\nConfirm it once the money has arrived.`}
    >
      {canWrite && (
        <ButtonGroup>
          <Button
            label="Not received"
            variant="secondary"
            isLoading={dismissal.isPending}
            onPress={dismissal.mutate}
          />
          <Button
            label="Confirm"
            accessibilityLabel="Confirm payment"
            variant="success"
            isLoading={confirmation.isPending}
            onPress={confirmation.mutate}
          />
        </ButtonGroup>
      )}
    </StatusCard>
  );
}
