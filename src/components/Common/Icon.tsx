import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '../../config/theme';
import type { IconName } from '../../types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export default function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
