import type { ReactNode } from 'react';

import TabHeader from '../../components/Common/TabHeader';

export default function ChannelListScreen(): ReactNode {
  return <TabHeader title="Chat" />;
}
