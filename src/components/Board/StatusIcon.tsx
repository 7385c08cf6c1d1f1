import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TicketStatus } from '../../api/generated';
import { type ColorName, colors } from '../../config/theme';

const APPEARANCES: Record<TicketStatus, { color: ColorName; sectorPath?: string }> = {
  backlog: { color: 'textMuted' },
  todo: { color: 'textSecondary' },
  in_progress: { color: 'warning', sectorPath: 'M8 4a4 4 0 0 1 0 8z' },
  review: { color: 'accent', sectorPath: 'M8 4a4 4 0 1 1-4 4h4z' },
  done: { color: 'success' },
};

interface StatusIconProps {
  status: TicketStatus;
  size?: number;
}

export default function StatusIcon({ status, size = 16 }: StatusIconProps): ReactNode {
  const { color, sectorPath } = APPEARANCES[status];
  return (
    <Svg width={size} height={size} viewBox="0 0 16 16" fill="none">
      <Circle
        cx={8}
        cy={8}
        r={6.5}
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeDasharray={status === 'backlog' ? '2.6 2.5' : undefined}
        fill={status === 'done' ? colors[color] : 'none'}
      />
      {sectorPath && <Path d={sectorPath} fill={colors[color]} />}
      {status === 'done' && (
        <Path
          d="M5 8.2l2.1 2.1L11 6"
          stroke={colors.textInverse}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
