import type { ReactNode } from 'react';

import { useChannels } from '../../hooks/Chat/useChannels';
import { countAddressedMessages } from '../../utils/channels';
import CountBadge from '../Common/CountBadge';

export default function ChatTabBadge(): ReactNode {
  const { data: channels = [] } = useChannels();
  return <CountBadge count={countAddressedMessages(channels)} isAccent isOverlay />;
}
