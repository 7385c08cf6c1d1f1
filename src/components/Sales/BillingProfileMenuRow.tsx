import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useBillingProfile } from '../../hooks/Sales/useBillingProfile';
import ListRow from '../Common/ListRow';

export default function BillingProfileMenuRow(): ReactNode {
  const navigation = useAppNavigation();
  const { data: profile } = useBillingProfile();
  return (
    <ListRow
      title="Billing profile"
      icon="receipt-text-outline"
      value={profile?.isSaved === false ? 'Not set up' : undefined}
      hasChevron
      onPress={() => navigation.navigate('BillingProfile')}
    />
  );
}
