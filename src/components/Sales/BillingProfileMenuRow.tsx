import type { ReactNode } from 'react';

export default function BillingProfileMenuRow(): ReactNode {
  return null;
}
