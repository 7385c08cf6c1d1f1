import type { ReactNode } from 'react';

import { useJoinHuddle } from '../../hooks/Huddles/useJoinHuddle';
import { useLiveHuddle } from '../../hooks/Huddles/useLiveHuddles';
import IconButton from '../Common/IconButton';

interface HuddleButtonProps {
  channelId: string;
}

export default function HuddleButton({ channelId }: HuddleButtonProps): ReactNode {
  const huddle = useLiveHuddle(channelId);
  const joinHuddle = useJoinHuddle();
  return (
    <IconButton
      icon="headphones"
      label={huddle ? 'Open huddle' : 'Start huddle'}
      color={huddle ? 'success' : 'textSecondary'}
      onPress={() => joinHuddle(channelId)}
    />
  );
}
