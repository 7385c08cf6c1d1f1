import type { ReactNode } from 'react';

import ChannelDetails from '../../components/Chat/ChannelDetails';
import DetailSkeleton from '../../components/Common/DetailSkeleton';
import QueryBoundary from '../../components/Common/QueryBoundary';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import { useChannel } from '../../hooks/Chat/useChannels';
import type { ScreenProps } from '../../types/routes';

export default function ChannelDetailsScreen({ route }: ScreenProps<'ChannelDetails'>): ReactNode {
  const query = useChannel(route.params.channelId);
  return (
    <Screen header={<StackHeader title="Details" />}>
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(channel) => <ChannelDetails channel={channel} />}
      </QueryBoundary>
    </Screen>
  );
}
