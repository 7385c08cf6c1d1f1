import type { ReactNode } from 'react';

import type { ChannelResponse } from '../../api/generated';
import { useCurrentUser } from '../../hooks/Common/useSession';
import type { IconName } from '../../types/icons';
import { getCounterpartId } from '../../utils/channels';
import IconTile from '../Common/IconTile';
import MemberAvatar from '../Common/MemberAvatar';

interface ChannelIconProps {
  channel: ChannelResponse;
  isEmphasized?: boolean;
}

export default function ChannelIcon({ channel, isEmphasized }: ChannelIconProps): ReactNode {
  const counterpartId = getCounterpartId(channel, useCurrentUser().id);
  if (counterpartId) {
    return <MemberAvatar userId={counterpartId} size={40} />;
  }
  return (
    <IconTile
      icon={getIconName(channel)}
      color={isEmphasized ? 'textPrimary' : 'textMuted'}
      fill={isEmphasized ? 'surfaceRaised' : 'surfaceLow'}
    />
  );
}

function getIconName({ isArchived, isDirect, isPrivate }: ChannelResponse): IconName {
  if (isArchived) {
    return 'archive-outline';
  }
  if (isDirect) {
    return 'account-multiple-outline';
  }
  return isPrivate ? 'lock-outline' : 'pound';
}
