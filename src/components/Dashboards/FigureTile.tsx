import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChangeLabel from './ChangeLabel';
import FigureButton, { type FigureButtonProps } from './FigureButton';
import { type ColorName, colors, layout, radius, spacing } from '../../config/theme';
import { type FigureChange, FIGURES } from '../../utils/figures';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

interface FigureTileProps extends Pick<FigureButtonProps, 'figure' | 'period' | 'value'> {
  color?: ColorName;
  change?: FigureChange;
  detail?: string;
}

export default function FigureTile({
  color,
  change,
  detail,
  ...buttonProps
}: FigureTileProps): ReactNode {
  const { figure, period, value } = buttonProps;
  const { label, scopeLabel = period.label } = FIGURES[figure];
  return (
    <FigureButton {...buttonProps} style={styles.tile}>
      <View style={layout.spreadRow}>
        <AppText variant="label" weight="medium" color="textSecondary" style={layout.shrink}>
          {label}
        </AppText>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
      <AppText variant="title" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {(detail || !change) && (
        <AppText variant="caption" color="textMuted">
          {detail ?? scopeLabel}
        </AppText>
      )}
      <ChangeLabel change={change} period={period} />
    </FigureButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    // Two tiles a row, unless a long amount needs the whole row.
    minWidth: '48.6%',
    padding: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
});
