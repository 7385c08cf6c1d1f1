import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { searchRecords, type SearchResult, type TicketStatus } from '../../api/generated';
import { SYSTEM_AUTHOR_NAME } from '../../utils/channels';
import { formatDateTime, formatTimestamp } from '../../utils/dates';
import { formatPlainText } from '../../utils/messageMarkup';
import {
  buildGroupedRows,
  buildResultRows,
  type SearchGroup,
  type SearchRow,
} from '../../utils/searchResults';
import { joinDetails } from '../../utils/text';
import { TICKET_STATUS_LABELS } from '../../utils/tickets';
import { useChannelLabel } from '../Chat/useChannels';
import { useFormatMoney } from '../Common/useFormatMoney';
import { useGetMemberName } from '../Common/useMembers';
import type { PagedQuery } from '../Common/usePagedQuery';

const PAGE_SIZE = 20;

export function useSearch(
  query: string,
  group: SearchGroup | undefined,
  channelId: string | undefined,
): PagedQuery<SearchRow> {
  const params = { query, recordType: group?.recordTypes, channelId, limit: PAGE_SIZE };
  return useInfiniteQuery({
    queryKey: ['search', params],
    queryFn: ({ pageParam, signal }) => searchRecords({ ...params, cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap((page) =>
        group || channelId ? buildResultRows(page.items) : buildGroupedRows(page),
      ),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {
      refreshOn: ['message.deleted', 'channel.changed', 'member.changed'],
      isPersisted: false,
    },
  });
}

export function useResultText(result: SearchResult): { title: string; subtitle: string } {
  const { recordType, title, detail, status, amount, userId, createdAt, startsAt } = result;
  const getMemberName = useGetMemberName();
  const formatMoney = useFormatMoney();
  const channelLabel = useChannelLabel(result.channelId);
  const memberName = getMemberName(userId);
  switch (recordType) {
    case 'message':
      return {
        title: formatPlainText(title, getMemberName),
        subtitle: joinDetails(
          userId ? memberName : SYSTEM_AUTHOR_NAME,
          channelLabel !== memberName && channelLabel,
          formatTimestamp(createdAt),
        ),
      };
    case 'ticket':
      return {
        title,
        subtitle: joinDetails(
          detail,
          TICKET_STATUS_LABELS[status as TicketStatus],
          userId ? memberName : 'Unassigned',
        ),
      };
    case 'meeting':
      return { title, subtitle: formatDateTime(startsAt ?? createdAt) };
    case 'customer':
      return { title, subtitle: joinDetails('Customer', detail) };
    case 'lead':
      return { title, subtitle: joinDetails('Lead', detail) };
    case 'deal':
      return { title, subtitle: joinDetails('Deal', detail) };
    case 'quotation':
    case 'invoice':
      return { title, subtitle: joinDetails(detail || 'Invoice', amount && formatMoney(amount)) };
    case 'inventory_item':
      return { title, subtitle: joinDetails(detail) };
    case 'document':
      return { title, subtitle: joinDetails(memberName, formatTimestamp(createdAt)) };
  }
}
