import type { ReactNode } from 'react';

import { MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useElapsedSeconds } from '../../hooks/Huddles/useElapsedSeconds';
import { useLiveHuddle } from '../../hooks/Huddles/useLiveHuddles';
import { useHuddleStore } from '../../stores/huddleStore';
import { formatCallClock } from '../../utils/huddleTime';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';

const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export default function CallStatusText(): ReactNode {
  const { status, channelId, isSignallingConnected, media } = useHuddleStore();
  const elapsedSeconds = useElapsedSeconds(useLiveHuddle(channelId)?.startedAt);

  if (status !== 'joined') {
    return (
      status === 'connecting' && (
        <AppText {...TEXT_PROPS} color="textSecondary">
          Connecting…
        </AppText>
      )
    );
  }
  if (!isSignallingConnected) {
    return (
      <AppText {...TEXT_PROPS} color="warning">
        Reconnecting…
      </AppText>
    );
  }
  const otherCount = media.otherParticipants.length;
  return (
    <AppText {...TEXT_PROPS} color="textSecondary" numberOfLines={1}>
      <AppText
        {...TEXT_PROPS}
        color="success"
        isTabular
      >{`Live ${formatCallClock(elapsedSeconds)}`}</AppText>
      {` · ${otherCount === 0 ? 'Waiting for others' : formatCount(otherCount + 1, 'person', 'people')}`}
    </AppText>
  );
}
