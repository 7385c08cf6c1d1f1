import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import InvoiceBalanceCard from './InvoiceBalanceCard';
import InvoiceDelivery from './InvoiceDelivery';
import LineList from './LineList';
import PaymentReportCard from './PaymentReportCard';
import PaymentRow from './PaymentRow';
import StatusCard from './StatusCard';
import type { InvoiceResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { formatDateTime } from '../../utils/dates';
import { OPEN_INVOICE_STATUSES } from '../../utils/salesLabels';
import Divider from '../Common/Divider';
import SectionHeader from '../Common/SectionHeader';

interface InvoiceContentProps {
  invoice: InvoiceResponse;
}

export default function InvoiceContent({ invoice }: InvoiceContentProps): ReactNode {
  const { payments, pendingReports, remindedAt } = invoice;
  return (
    <>
      <View style={layout.screenContent}>
        <InvoiceBalanceCard invoice={invoice} />
        {pendingReports.map((report) => (
          <PaymentReportCard key={report.id} report={report} />
        ))}
        <InvoiceDelivery invoice={invoice} />
        {remindedAt && OPEN_INVOICE_STATUSES.includes(invoice.status) && (
          <StatusCard
            icon="bell-outline"
            color="textSecondary"
            title="Reminder sent"
            message={formatDateTime(remindedAt)}
          />
        )}
      </View>
      <LineList document={invoice}>
        {payments.length > 0 && <SectionHeader title="Payments" detail={payments.length} />}
        {payments.map((payment, index) => (
          <Fragment key={payment.id}>
            {index > 0 && <Divider />}
            <PaymentRow payment={payment} />
          </Fragment>
        ))}
      </LineList>
    </>
  );
}
