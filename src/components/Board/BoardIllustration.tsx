import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../config/theme';

const COLUMNS = [
  { x: 0, stroke: colors.textSecondary, fill: 'none', cardOffsets: [] },
  { x: 80, stroke: colors.warning, fill: 'none', cardOffsets: [32, 84] },
  { x: 160, stroke: colors.success, fill: colors.success, cardOffsets: [32] },
];

export default function BoardIllustration(): ReactNode {
  return (
    <Svg width={232} height={152}>
      {COLUMNS.map(({ x, stroke, fill, cardOffsets }) => (
        <G key={x}>
          <Rect x={x} width={72} height={152} rx={8} fill={colors.surfaceLow} />
          <Circle cx={x + 14} cy={16} r={4} stroke={stroke} strokeWidth={1.5} fill={fill} />
          <Rect x={x + 24} y={13} width={28} height={6} rx={3} fill={colors.borderStrong} />
          {cardOffsets.map((y) => (
            <G key={y}>
              <Rect x={x + 7} y={y} width={58} height={46} rx={6} fill={colors.surface} />
              <Rect x={x + 15} y={y + 12} width={40} height={6} rx={3} fill={colors.borderStrong} />
              <Rect
                x={x + 15}
                y={y + 24}
                width={24}
                height={6}
                rx={3}
                fill={colors.surfaceRaised}
              />
            </G>
          ))}
        </G>
      ))}
      <Rect
        x={7}
        y={32}
        width={58}
        height={46}
        rx={6}
        fill={colors.accentSubtle}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Path d="M36 47v16M28 55h16" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
