import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../config/theme';

const RING = { cx: 23, cy: 23, r: 20 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface RateRingProps {
  rate: number;
}

export default function RateRing({ rate }: RateRingProps): ReactNode {
  return (
    <Svg width={46} height={46} fill="none" strokeWidth={6}>
      <Circle {...RING} stroke={colors.background} />
      <Circle
        {...RING}
        stroke={colors.accent}
        strokeDasharray={[rate * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform="rotate(-90 23 23)"
      />
    </Svg>
  );
}
