import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, layout } from '../../config/theme';
import AppText from '../Common/AppText';
import PressableRow from '../Common/PressableRow';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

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

/** The row of a deal, quotation, invoice, line item or payment. */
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
  return (
    <PressableRow
      accessible
      aria-label={[title, subtitle, amount, badge?.label].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      {leading}
      <View style={[layout.fill, styles.column]}>
        <AppText variant="bodyMedium" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        <AppText variant="label" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <View style={[styles.column, styles.figures]}>
        <AppText
          variant="bodyStrong"
          color={amountColor}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {amount}
        </AppText>
        {badge && (
          <View style={layout.row}>
            <StatusBadge {...badge} />
          </View>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10 },
  column: { gap: 3 },
  figures: { alignItems: 'flex-end', maxWidth: '62%' },
});
