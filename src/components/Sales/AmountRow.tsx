import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, layout } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import AppText from '../Common/AppText';
import PressableRow from '../Common/PressableRow';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

const MAX_INLINE_AMOUNT_LENGTH = 15;

interface AmountRowProps {
  title: string;
  titleLineCount?: number;
  subtitle: string;
  /** Already formatted. */
  amount: string;
  amountColor?: ColorName;
  badge?: StatusBadgeProps;
  leading?: ReactNode;
  onPress?: () => void;
}

/** A row with an amount and, optionally, a status. */
export default function AmountRow({
  title,
  titleLineCount = 1,
  subtitle,
  amount,
  amountColor,
  badge,
  leading,
  onPress,
}: AmountRowProps): ReactNode {
  const isStacked = useIsLargeText() || amount.length > MAX_INLINE_AMOUNT_LENGTH;
  const figures = (
    <View style={isStacked ? [layout.spreadRow, styles.stackedFigures] : styles.inlineFigures}>
      <AppText
        variant="bodyStrong"
        color={amountColor}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </AppText>
      {badge && <StatusBadge {...badge} />}
    </View>
  );
  return (
    <PressableRow
      accessible
      aria-label={[title, subtitle, amount, badge?.label].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      {leading}
      <View style={styles.titles}>
        <AppText variant="bodyMedium" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
        {isStacked && figures}
      </View>
      {!isStacked && figures}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10 },
  titles: { flex: 1, gap: 3 },
  inlineFigures: { alignItems: 'flex-end', gap: 3 },
  stackedFigures: { flexWrap: 'wrap' },
});
