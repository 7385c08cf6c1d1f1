import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../config/theme';
import { formatCallDuration } from '../../utils/huddleTime';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

interface HuddleSummaryProps {
  /** Null while the huddle is live. */
  durationSeconds: number | null;
}

/** The line that a huddle leaves in its conversation. */
export default function HuddleSummary({ durationSeconds }: HuddleSummaryProps): ReactNode {
  const isLive = durationSeconds === null;
  return (
    <View style={layout.row}>
      <Icon name="headphones" size={16} color={isLive ? 'success' : 'textMuted'} />
      <AppText color="textSecondary" style={layout.shrink}>
        {isLive ? 'Started a huddle' : `Huddle ended after ${formatCallDuration(durationSeconds)}`}
      </AppText>
    </View>
  );
}
