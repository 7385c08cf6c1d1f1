import type { ReactNode } from 'react';

import FigureButton, { type FigureButtonProps } from './FigureButton';
import type { ColorName } from '../../config/theme';
import { FIGURES } from '../../utils/figures';
import AppText from '../Common/AppText';

interface SummaryFigureProps extends FigureButtonProps {
  caption?: string;
  color?: ColorName;
  align?: 'right';
}

export default function SummaryFigure({
  caption,
  color,
  align,
  children,
  ...buttonProps
}: SummaryFigureProps): ReactNode {
  return (
    <FigureButton {...buttonProps}>
      <AppText
        variant="title"
        color={color}
        align={align}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {buttonProps.value}
      </AppText>
      <AppText variant="caption" color="textMuted" align={align}>
        {caption ?? FIGURES[buttonProps.figure].label}
      </AppText>
      {children}
    </FigureButton>
  );
}
