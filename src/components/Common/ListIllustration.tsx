import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import Icon from './Icon';
import { colors, layout } from '../../config/theme';
import type { IconName } from '../../types/icons';

const ROW_OFFSETS = [64, 112];

interface ListIllustrationProps {
  icon: IconName;
  tone?: 'accent' | 'warning';
}

/** A list whose first row, marked with `icon`, is yet to be filled. */
export default function ListIllustration({
  icon,
  tone = 'accent',
}: ListIllustrationProps): ReactNode {
  return (
    <View>
      <Svg width={232} height={152}>
        <Rect
          x={1}
          y={1}
          width={230}
          height={54}
          rx={10}
          fill={tone === 'accent' ? colors.accentSubtle : colors.surfaceLow}
          stroke={colors[tone]}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
        <Rect x={56} y={17} width={104} height={8} rx={4} fill={colors[tone]} />
        <Rect x={56} y={32} width={64} height={6} rx={3} fill={colors.borderStrong} />
        {ROW_OFFSETS.map((offset, index) => (
          <G key={offset} opacity={1 - index * 0.4}>
            <Rect y={offset} width={232} height={40} rx={8} fill={colors.surfaceLow} />
            <Rect x={18} y={offset + 9} width={22} height={22} rx={6} fill={colors.surfaceRaised} />
            <Rect
              x={56}
              y={offset + 11}
              width={128 - index * 36}
              height={6}
              rx={3}
              fill={colors.borderStrong}
            />
            <Rect x={56} y={offset + 23} width={56} height={6} rx={3} fill={colors.surfaceRaised} />
          </G>
        ))}
      </Svg>
      <View style={[layout.center, styles.icon]}>
        <Icon name={icon} size={26} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { position: 'absolute', width: 58, height: 56 } });
