import type { ReactNode } from 'react';

import TabHeader from '../../components/Common/TabHeader';

export default function BoardScreen(): ReactNode {
  return <TabHeader title="Board" />;
}
