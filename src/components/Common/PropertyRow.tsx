import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import PressableRow from './PressableRow';
import { type ColorName, layout, sizes, spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';

interface PropertyRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** An icon or avatar before the value. */
  leading?: ReactNode;
  onPress?: () => void;
}

export default function PropertyRow({
  label,
  value,
  valueColor,
  leading,
  onPress,
}: PropertyRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <PressableRow
      accessible
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.wrappedRow]}
    >
      <AppText
        variant="label"
        color="textMuted"
        style={isLargeText ? styles.fullWidthLabel : styles.label}
      >
        {label}
      </AppText>
      {leading && <View style={[layout.center, styles.leading]}>{leading}</View>}
      <AppText color={valueColor} style={layout.fill}>
        {value}
      </AppText>
      {onPress && <Icon name="chevron-right" size={20} color="textMuted" />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, minHeight: sizes.control, paddingVertical: spacing.sm, paddingRight: 10 },
  wrappedRow: { flexWrap: 'wrap', rowGap: 0 },
  label: { width: '25%' },
  fullWidthLabel: { width: '100%' },
  leading: { minWidth: 24 },
});
