import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../config/theme';

/** Two messages, and a third that is yet to be written. */
export default function ChatIllustration(): ReactNode {
  return (
    <Svg width={232} height={152}>
      <Circle cx={16} cy={20} r={16} fill={colors.surface} />
      <Rect x={40} width={148} height={44} rx={10} fill={colors.surfaceLow} />
      <Rect x={52} y={12} width={56} height={7} rx={3.5} fill={colors.borderStrong} />
      <Rect x={52} y={26} width={116} height={7} rx={3.5} fill={colors.surfaceRaised} />
      <Circle cx={16} cy={72} r={16} fill={colors.surface} />
      <Rect x={40} y={52} width={116} height={44} rx={10} fill={colors.surfaceLow} />
      <Rect x={52} y={64} width={40} height={7} rx={3.5} fill={colors.borderStrong} />
      <Rect x={52} y={78} width={84} height={7} rx={3.5} fill={colors.surfaceRaised} />
      <Circle cx={154} cy={56} r={6} fill={colors.warning} />
      <Rect
        x={91}
        y={107}
        width={140}
        height={44}
        rx={10}
        fill={colors.accentSubtle}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      <Path
        d="M152 129h18M161 120v18"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
