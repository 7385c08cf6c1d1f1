import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import TotalRow from './TotalRow';
import { spacing } from '../../config/theme';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { BillingValues } from '../../hooks/Sales/useBillingForm';
import { calculateInputTotals } from '../../utils/lineInputs';

export default function LiveTotals(): ReactNode {
  const { subtotal, tax, total } = calculateInputTotals(
    useWatch<BillingValues, 'lines'>({ name: 'lines' }),
  );
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.totals}>
      {!isLargeText && (
        <>
          <TotalRow label="Subtotal" amount={subtotal} />
          <TotalRow label="Tax" amount={tax} />
        </>
      )}
      <TotalRow label="Total" amount={total} emphasis="high" />
    </View>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.xs } });
