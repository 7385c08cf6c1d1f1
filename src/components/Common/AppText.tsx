import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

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
  maxFontSizeMultiplier,
  numberOfLines,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  // Enlarged text gets more lines, so that it is cut off no earlier than at the normal size.
  const lineMultiplier = textProps.adjustsFontSizeToFit
    ? 1
    : Math.round(Math.min(PixelRatio.getFontScale(), maxFontScale));
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && numberOfLines * lineMultiplier}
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
