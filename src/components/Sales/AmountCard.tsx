import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../../config/theme';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import StatusBadge, { type StatusBadgeProps } from '../Common/StatusBadge';

const MAX_DISPLAY_SIZE_CHARACTERS = 13;

interface AmountCardProps {
  label: string;
  amount: string;
  badge?: StatusBadgeProps;
  /** `LabeledValue`s under a divider. */
  facts?: ReactNode;
  children?: ReactNode;
}

/** The main amount of a detail screen. */
export default function AmountCard({
  label,
  amount,
  badge,
  facts,
  children,
}: AmountCardProps): ReactNode {
  const formattedAmount = useFormatMoney()(amount);
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View>
        <View style={styles.wrappingRow}>
          <AppText variant="label" color="textMuted">
            {label}
          </AppText>
          {badge && <StatusBadge {...badge} />}
        </View>
        <AppText
          aria-label={`${label}: ${formattedAmount}`}
          variant={formattedAmount.length > MAX_DISPLAY_SIZE_CHARACTERS ? 'title' : 'display'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formattedAmount}
        </AppText>
      </View>
      {children}
      {facts && (
        <View style={[isLargeText ? layout.stack : styles.wrappingRow, styles.facts]}>{facts}</View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { ...layout.spreadRow, flexWrap: 'wrap' },
  facts: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
