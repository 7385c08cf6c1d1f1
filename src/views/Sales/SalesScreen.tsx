import type { ReactNode } from 'react';

import TabHeader from '../../components/Common/TabHeader';

export default function SalesScreen(): ReactNode {
  return <TabHeader title="Sales" />;
}
