import { useCallback } from 'react';

import { useWorkspace } from './useSession';
import { formatMoney } from '../../utils/money';

/** Returns a function that formats an amount in the workspace's currency. */
export function useFormatMoney(): (amount: string) => string {
  const { currency } = useWorkspace();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
