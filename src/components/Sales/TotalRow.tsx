import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../config/theme';
import { useFormatMoney } from '../../hooks/Common/useFormatMoney';
import AppText from '../Common/AppText';

const TEXT_PROPS = {
  low: {
    label: { variant: 'label', color: 'textSecondary' },
    amount: { variant: 'label', color: 'textSecondary' },
  },
  medium: {
    label: { variant: 'label', color: 'textSecondary' },
    amount: { variant: 'bodyStrong' },
  },
  high: { label: { variant: 'headline' }, amount: { variant: 'title' } },
} as const;

interface TotalRowProps {
  label: string;
  amount: string;
  emphasis?: keyof typeof TEXT_PROPS;
}

export default function TotalRow({ label, amount, emphasis = 'low' }: TotalRowProps): ReactNode {
  const formattedAmount = useFormatMoney()(amount);
  return (
    <View accessible aria-label={`${label}: ${formattedAmount}`} style={layout.spreadRow}>
      <AppText {...TEXT_PROPS[emphasis].label}>{label}</AppText>
      <AppText
        {...TEXT_PROPS[emphasis].amount}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={layout.shrink}
      >
        {formattedAmount}
      </AppText>
    </View>
  );
}
