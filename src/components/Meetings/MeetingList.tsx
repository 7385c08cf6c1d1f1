import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import MeetingRow from './MeetingRow';
import type { MeetingSummary } from '../../api/generated';
import { useCurrentTime } from '../../hooks/Common/useCurrentTime';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import type { PagedQuery } from '../../hooks/Common/usePagedQuery';
import {
  formatShortDate,
  formatWeekdayDate,
  getRelativeDayName,
  parseDate,
} from '../../utils/dates';
import { groupMeetingsByDay } from '../../utils/meetings';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import QueryList from '../Common/QueryList';
import SectionHeader from '../Common/SectionHeader';

interface MeetingListProps {
  query: PagedQuery<MeetingSummary>;
  emptyState: ReactNode;
}

export default function MeetingList({ query, emptyState }: MeetingListProps): ReactNode {
  const isLargeText = useIsLargeText();
  const now = useCurrentTime();
  return (
    <QueryList
      query={query}
      rows={groupMeetingsByDay(query.data ?? [])}
      emptyState={emptyState}
      keyExtractor={(row) => ('id' in row ? row.id : row.date)}
      getItemType={(row) => ('id' in row ? 'meeting' : 'day')}
      renderItem={({ item }) =>
        'id' in item ? (
          <MeetingRow meeting={item} now={now} />
        ) : (
          <SectionHeader
            title={renderDayTitle(item.date)}
            detail={
              item.meetingCount > 0 && !isLargeText
                ? formatCount(item.meetingCount, 'meeting')
                : undefined
            }
            fill="background"
          />
        )
      }
    />
  );
}

function renderDayTitle(date: string): ReactNode {
  const relativeName = getRelativeDayName(date);
  return (
    <>
      <AppText variant="label" weight="semibold">
        {relativeName ?? format(parseDate(date), 'EEEE')}
      </AppText>
      {` · ${relativeName ? formatWeekdayDate(date) : formatShortDate(date)}`}
    </>
  );
}
