import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import AmountRow from './AmountRow';
import { useWorkspace } from '../../hooks/Common/useSession';
import type { BillingValues } from '../../hooks/Sales/useBillingForm';
import { parseLinePricing } from '../../utils/lineInputs';
import { calculateLineTotal, formatMoney } from '../../utils/money';
import { formatLinePricing } from '../../utils/salesLabels';

interface CollapsedLineProps {
  index: number;
  onPress: () => void;
}

export default function CollapsedLine({ index, onPress }: CollapsedLineProps): ReactNode {
  const { currency } = useWorkspace();
  // A line changes only while it is open, so this one needs no subscription.
  const line = useFormContext<BillingValues>().getValues('lines')[index];
  const pricing = parseLinePricing(line);
  return (
    <AmountRow
      title={line?.description || 'No description'}
      subtitle={
        pricing ? formatLinePricing(pricing, currency) : 'Check the quantity, price and tax'
      }
      amount={pricing ? formatMoney(calculateLineTotal(pricing), currency) : '–'}
      onPress={onPress}
    />
  );
}
