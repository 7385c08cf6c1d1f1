import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../config/theme';

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 50 50"
      fill="none"
      strokeWidth={8}
      strokeLinecap="round"
    >
      <Path d="M46 4H25a21 21 0 0 0 0 42h8" stroke={colors.accent} />
      <Path d="M36 18H25a7 7 0 0 0 0 14h21" stroke={colors.textPrimary} />
      <Circle cx={46} cy={46} r={4} fill={colors.warning} />
    </Svg>
  );
}
