import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  fontWeights,
  MAX_FONT_SCALE,
  typography,
} from '../../config/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'center' | 'right';
  /** For amounts, quantities and times that stand in a column. */
  isTabular?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
