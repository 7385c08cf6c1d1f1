import type { ReactNode } from 'react';
import { View } from 'react-native';

import ContactRows from './ContactRows';
import CustomerBalance from './CustomerBalance';
import ProfileHeading from './ProfileHeading';
import type { CustomerResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useHasPermission } from '../../hooks/Common/useSession';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';

interface CustomerOverviewProps {
  customer: CustomerResponse;
}

export default function CustomerOverview({ customer }: CustomerOverviewProps): ReactNode {
  const canReadInvoices = useHasPermission('read_invoices');
  const { id, name, contactName, address, taxNumber } = customer;
  return (
    <View style={layout.screenContent}>
      <ProfileHeading id={id} name={name} detail={contactName} shape="tile" />
      {canReadInvoices && <CustomerBalance customer={customer} />}
      <ContactRows phone={customer.phone} email={customer.email} />
      {Boolean(address || taxNumber) && (
        <RowGroup>
          {address !== '' && <PropertyRow label="Address" value={address} />}
          {taxNumber !== '' && <PropertyRow label="Tax number" value={taxNumber} />}
        </RowGroup>
      )}
    </View>
  );
}
