import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useChannelLabel } from '../../hooks/Chat/useChannels';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import ChannelPickerSheet from '../Chat/ChannelPickerSheet';
import PickerField from '../Common/PickerField';

/** The `channelId` field of the surrounding `FormProvider`. */
export default function DealChannelField(): ReactNode {
  const {
    field: { value: channelId, onChange },
  } = useController<{ channelId: string | null }>({ name: 'channelId' });
  const channelLabel = useChannelLabel(channelId) ?? 'A private channel';
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label="Channel"
        detail="Optional"
        hint="A signed quotation is announced there."
        valueLabel={channelId ? channelLabel : undefined}
        placeholder="No channel"
        onPress={sheet.open}
      />
      <ChannelPickerSheet
        isOpen={sheet.isOpen}
        channelId={channelId}
        emptyLabel="No channel"
        onChange={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
