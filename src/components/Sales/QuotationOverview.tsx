import type { ReactNode } from 'react';
import { View } from 'react-native';

import AmountCard from './AmountCard';
import LabeledValue from './LabeledValue';
import type { QuotationResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import { formatDate } from '../../utils/dates';
import { getQuotationBadge } from '../../utils/salesLabels';
import SigningStatusCard from '../Signing/SigningStatusCard';

interface QuotationOverviewProps {
  quotation: QuotationResponse;
}

export default function QuotationOverview({ quotation }: QuotationOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useWorkspaceToday();
  return (
    <View style={layout.screenContent}>
      <AmountCard
        label="Quoted"
        amount={quotation.total}
        badge={getQuotationBadge(quotation, today)}
        facts={
          <>
            <LabeledValue label="Valid until" value={formatDate(quotation.validUntil)} />
            <LabeledValue
              label="Deal"
              value={quotation.dealTitle}
              align="right"
              style={layout.fill}
              onPress={() => navigation.navigate('DealDetail', { dealId: quotation.dealId })}
            />
          </>
        }
      />
      {quotation.signingRequest && <SigningStatusCard signingRequest={quotation.signingRequest} />}
    </View>
  );
}
