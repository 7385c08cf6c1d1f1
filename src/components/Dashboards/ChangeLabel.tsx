import type { ReactNode } from 'react';

import type { FigureChange } from '../../utils/figures';
import type { Period } from '../../utils/periods';
import AppText from '../Common/AppText';

interface ChangeLabelProps {
  change: FigureChange | undefined;
  period: Period;
}

export default function ChangeLabel({ change, period }: ChangeLabelProps): ReactNode {
  if (!change) {
    return null;
  }
  const isIncrease = change.difference > 0;
  return (
    <AppText variant="caption" color="textMuted">
      {change.difference === 0 ? (
        'No change'
      ) : (
        <AppText variant="caption" weight="semibold" color={isIncrease ? 'success' : 'warning'}>
          {`${isIncrease ? '+' : '−'}${change.label}`}
        </AppText>
      )}
      {` vs ${period.previousLabel}`}
    </AppText>
  );
}
