import type { ReactNode } from 'react';

import ChannelIcon from './ChannelIcon';
import { useChannels, useGetChannelLabel } from '../../hooks/Chat/useChannels';
import { sortByActivity } from '../../utils/channels';
import type { BottomSheetProps } from '../Common/BottomSheet';
import IconTile from '../Common/IconTile';
import type { Option } from '../Common/OptionList';
import OptionSheet from '../Common/OptionSheet';

interface ChannelPickerSheetProps extends BottomSheetProps {
  channelId?: string | null;
  onChange: (channelId: string | null) => void;
  /** Adds a first option for no channel. */
  emptyLabel?: string;
  includesDirectConversations?: boolean;
}

export default function ChannelPickerSheet({
  channelId,
  emptyLabel,
  includesDirectConversations,
  title = 'Channel',
  ...sheetProps
}: ChannelPickerSheetProps): ReactNode {
  const { data: channels = [] } = useChannels();
  const getChannelLabel = useGetChannelLabel();
  const options: Option<string | null>[] = sortByActivity(channels)
    .filter(({ isArchived, isDirect }) => !isArchived && (includesDirectConversations || !isDirect))
    .map((channel) => ({
      value: channel.id,
      label: channel.name || getChannelLabel(channel),
      leading: <ChannelIcon channel={channel} />,
    }));
  if (emptyLabel) {
    options.unshift({
      value: null,
      label: emptyLabel,
      leading: <IconTile icon="minus" color="textMuted" fill="surfaceLow" />,
    });
  }
  return <OptionSheet {...sheetProps} title={title} options={options} value={channelId} />;
}
