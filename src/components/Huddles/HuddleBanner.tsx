import type { ReactNode } from 'react';

import type { HuddleResponse } from '../../api/generated';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { useElapsedSeconds } from '../../hooks/Huddles/useElapsedSeconds';
import { useJoinHuddle } from '../../hooks/Huddles/useJoinHuddle';
import { useIsInHuddle } from '../../hooks/Huddles/useLiveHuddles';
import { formatCallDuration } from '../../utils/huddleTime';
import { formatList, getFirstName, joinDetails } from '../../utils/text';
import Banner from '../Common/Banner';

interface HuddleBannerProps {
  huddle: HuddleResponse;
}

export default function HuddleBanner({ huddle }: HuddleBannerProps): ReactNode {
  const getMemberName = useGetMemberName();
  const joinHuddle = useJoinHuddle();
  const elapsedSeconds = useElapsedSeconds(huddle.startedAt);
  const isInHuddle = useIsInHuddle(huddle.channelId);
  if (isInHuddle) {
    return null;
  }
  const names = huddle.participants.map(({ userId }) => getFirstName(getMemberName(userId)));
  return (
    <Banner
      tone="success"
      icon="waveform"
      title="Huddle is live"
      message={joinDetails(formatList(names), formatCallDuration(elapsedSeconds))}
      action={{ label: 'Join huddle', onPress: () => joinHuddle(huddle.channelId) }}
    />
  );
}
