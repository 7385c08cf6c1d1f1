import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { TicketPriority } from '../../api/generated';
import { colors } from '../../config/theme';
import Icon from '../Common/Icon';

const FILLED_BAR_COUNTS = { none: 0, low: 1, medium: 2, high: 3 };
const BAR_HEIGHTS = [5, 9, 13];

interface PriorityIconProps {
  priority: TicketPriority;
}

export default function PriorityIcon({ priority }: PriorityIconProps): ReactNode {
  if (priority === 'urgent') {
    return <Icon name="alert-box" size={16} color="danger" />;
  }
  return (
    <Svg width={16} height={16}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={1.5 + index * 5}
          y={14.5 - height}
          width={3}
          height={height}
          rx={1}
          fill={index < FILLED_BAR_COUNTS[priority] ? colors.textSecondary : colors.borderStrong}
        />
      ))}
    </Svg>
  );
}
