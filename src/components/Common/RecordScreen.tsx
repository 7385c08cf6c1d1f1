import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import DetailSkeleton from './DetailSkeleton';
import QueryBoundary from './QueryBoundary';
import Screen from './Screen';
import ScrollContent from './ScrollContent';
import StackHeader from './StackHeader';
import { isAccessError } from '../../api/errors';
import type { ColorName } from '../../config/theme';

interface RecordScreenProps<Data> {
  query: UseQueryResult<Data>;
  /** The header's title, unless `getHeading` gives one for the loaded record. */
  title: string;
  getHeading?: (record: Data) => { title: string; subtitle: string };
  renderActions: (record: Data) => ReactNode;
  renderFooter?: (record: Data) => ReactNode;
  footerFill?: ColorName;
  children: (record: Data) => ReactNode;
}

/** The detail screen of one record. Its actions go away when the record does. */
export default function RecordScreen<Data extends object>({
  query,
  title,
  getHeading,
  renderActions,
  renderFooter,
  footerFill,
  children,
}: RecordScreenProps<Data>): ReactNode {
  const record = isAccessError(query.error) ? undefined : query.data;
  return (
    <Screen
      header={
        <StackHeader title={title} {...(record && getHeading?.(record))}>
          {record && renderActions(record)}
        </StackHeader>
      }
      footer={record && renderFooter?.(record)}
      footerFill={footerFill}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(data) => (
          <ScrollContent isPadded={false} onRefresh={query.refetch}>
            {children(data)}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
