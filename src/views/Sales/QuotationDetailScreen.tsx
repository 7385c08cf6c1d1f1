import type { ReactNode } from 'react';

import RecordScreen from '../../components/Common/RecordScreen';
import LineList from '../../components/Sales/LineList';
import QuotationActionBar from '../../components/Sales/QuotationActionBar';
import QuotationHeaderActions from '../../components/Sales/QuotationHeaderActions';
import QuotationOverview from '../../components/Sales/QuotationOverview';
import RelatedInvoices from '../../components/Sales/RelatedInvoices';
import SigningLinkSheet from '../../components/Signing/SigningLinkSheet';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useQuotation } from '../../hooks/Sales/useQuotations';
import type { ScreenProps } from '../../types/routes';

export default function QuotationDetailScreen({
  navigation,
  route,
}: ScreenProps<'QuotationDetail'>): ReactNode {
  const { quotationId, isLinkSheetOpen = false } = route.params;
  const canReadInvoices = useHasPermission('read_invoices');
  const quotationQuery = useQuotation(quotationId);
  return (
    <RecordScreen
      query={quotationQuery}
      title="Quotation"
      getHeading={({ number, customerName }) => ({
        title: `Quotation ${number}`,
        subtitle: customerName,
      })}
      renderActions={(quotation) => <QuotationHeaderActions quotation={quotation} />}
      renderFooter={(quotation) => (
        <QuotationActionBar
          quotation={quotation}
          onShareLink={() => navigation.setParams({ isLinkSheetOpen: true })}
        />
      )}
    >
      {(quotation) => (
        <>
          <QuotationOverview quotation={quotation} />
          {quotation.status === 'invoiced' && canReadInvoices && (
            <RelatedInvoices title="Invoice" filter={{ quotationId }} />
          )}
          <LineList document={quotation} />
          <SigningLinkSheet
            isOpen={isLinkSheetOpen}
            signingRequest={quotation.signingRequest}
            subjectName={`Quotation ${quotation.number}`}
            email={quotation.customerEmail}
            onClose={() => navigation.setParams({ isLinkSheetOpen: false })}
          />
        </>
      )}
    </RecordScreen>
  );
}
