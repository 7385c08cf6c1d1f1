import type { ReactNode } from 'react';

import ChannelPickerSheet from './ChannelPickerSheet';
import type { CardType } from '../../api/generated';
import { useShareRecord } from '../../hooks/Chat/useRecordCards';

interface ShareToChannelSheetProps {
  isOpen: boolean;
  onClose: () => void;
  recordType: CardType;
  recordId: string;
}

export default function ShareToChannelSheet({
  recordType,
  recordId,
  ...sheetProps
}: ShareToChannelSheetProps): ReactNode {
  const shareRecord = useShareRecord(recordType, recordId);
  return (
    <ChannelPickerSheet
      {...sheetProps}
      title="Share to channel"
      includesDirectConversations
      onChange={(channelId) => channelId && shareRecord.mutate(channelId)}
    />
  );
}
