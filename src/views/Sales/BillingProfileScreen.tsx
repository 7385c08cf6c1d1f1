import type { ReactNode } from 'react';

import FormQueryBoundary from '../../components/Common/FormQueryBoundary';
import BillingProfileForm from '../../components/Sales/BillingProfileForm';
import { useBillingProfile } from '../../hooks/Sales/useBillingProfile';

export default function BillingProfileScreen(): ReactNode {
  const profileQuery = useBillingProfile();
  return (
    <FormQueryBoundary title="Billing profile" query={profileQuery}>
      {(profile) => <BillingProfileForm profile={profile} />}
    </FormQueryBoundary>
  );
}
