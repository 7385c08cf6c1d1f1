import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { salesStyles } from './styles/salesStyles';
import IconButton from '../../components/Common/IconButton';
import NoPermissionState from '../../components/Common/NoPermissionState';
import Screen from '../../components/Common/Screen';
import SegmentedControl from '../../components/Common/SegmentedControl';
import TabHeader from '../../components/Common/TabHeader';
import DealBoard from '../../components/Sales/DealBoard';
import InvoiceList from '../../components/Sales/InvoiceList';
import LeadBoard from '../../components/Sales/LeadBoard';
import QuotationList from '../../components/Sales/QuotationList';
import SalesSpreadsheetMenu from '../../components/Sales/SalesSpreadsheetMenu';
import { layout } from '../../config/theme';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission } from '../../hooks/Common/useSession';

const SEGMENTS = [
  { value: 'leads', label: 'Leads' },
  { value: 'deals', label: 'Deals' },
  { value: 'quotations', label: 'Quotes' },
  { value: 'invoices', label: 'Invoices' },
] as const;

export default function SalesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const canReadSales = useHasPermission('read_sales');
  const canReadInvoices = useHasPermission('read_invoices');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('leads');

  if (!canReadSales) {
    return (
      <Screen header={<TabHeader title="Sales" />}>
        <NoPermissionState title="Sales isn’t open to you" requirement="the Sales role" />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <TabHeader title="Sales">
          <IconButton
            icon="card-account-details-outline"
            label="Customers"
            onPress={() => navigation.navigate('Customers')}
          />
        </TabHeader>
      }
      offlineMessage="Changes to sales need a connection."
    >
      <View style={salesStyles.segments}>
        <View style={layout.fill}>
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        </View>
        <SalesSpreadsheetMenu />
      </View>
      {segment === 'leads' && <LeadBoard />}
      {segment === 'deals' && <DealBoard />}
      {segment === 'quotations' && <QuotationList />}
      {segment === 'invoices' &&
        (canReadInvoices ? (
          <InvoiceList />
        ) : (
          <NoPermissionState
            title="Invoices aren’t open to you"
            requirement="the Sales or Finance role"
          />
        ))}
    </Screen>
  );
}
