import type { ReactNode } from 'react';

import ChannelBoundary from '../../components/Chat/ChannelBoundary';
import ChannelForm from '../../components/Chat/ChannelForm';
import type { ScreenProps } from '../../types/routes';

export default function ChannelFormScreen({ route }: ScreenProps<'ChannelForm'>): ReactNode {
  if (!route.params) {
    return <ChannelForm />;
  }
  return (
    <ChannelBoundary channelId={route.params.channelId} title="Edit channel">
      {(channel) => <ChannelForm channel={channel} />}
    </ChannelBoundary>
  );
}
