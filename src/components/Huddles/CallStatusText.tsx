import type { ReactNode } from 'react';

import { useElapsedSeconds } from '../../hooks/Huddles/useElapsedSeconds';
import { useLiveHuddle } from '../../hooks/Huddles/useLiveHuddles';
import { useHuddleStore } from '../../stores/huddleStore';
import { formatCallClock } from '../../utils/huddleTime';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';

export default function CallStatusText(): ReactNode {
  const { status, channelId, isSignallingConnected, media } = useHuddleStore();
  const elapsedSeconds = useElapsedSeconds(useLiveHuddle(channelId)?.startedAt);

  if (status !== 'joined') {
    return (
      status === 'connecting' && (
        <AppText variant="caption" color="textSecondary">
          Connecting…
        </AppText>
      )
    );
  }
  if (!isSignallingConnected) {
    return (
      <AppText variant="caption" color="warning">
        Reconnecting…
      </AppText>
    );
  }
  const otherCount = media.otherParticipants.length;
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      <AppText
        variant="caption"
        color="success"
        isTabular
      >{`Live ${formatCallClock(elapsedSeconds)}`}</AppText>
      {` · ${otherCount === 0 ? 'Waiting for others' : formatCount(otherCount + 1, 'person', 'people')}`}
    </AppText>
  );
}
