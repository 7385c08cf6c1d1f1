import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { type ColorName, colors, layout, radius } from '../../config/theme';
import type { IconName } from '../../types/icons';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
}

export default function IconTile({
  icon,
  color = 'accentText',
  fill = 'surface',
}: IconTileProps): ReactNode {
  return (
    <View style={[layout.center, styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: 40, height: 40, borderRadius: radius.lg } });
