import type { ReactNode } from 'react';

import AppText from '../Common/AppText';
import Card from '../Common/Card';

interface ChartCardProps {
  title: string;
  /** Replaces the chart when there is nothing to draw. */
  emptyMessage: string | false;
  children?: ReactNode;
}

export default function ChartCard({ title, emptyMessage, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {emptyMessage ? <AppText color="textMuted">{emptyMessage}</AppText> : children}
    </Card>
  );
}
