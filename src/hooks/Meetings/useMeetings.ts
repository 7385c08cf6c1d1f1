import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  cancelMeeting,
  getMeeting,
  listMeetings,
  type MeetingResponse,
  type MeetingSummary,
  type Rsvp,
  setMeetingRsvp,
} from '../../api/generated';
import { fetchAllPages } from '../../api/pagination';
import { parseDate } from '../../utils/dates';
import { listWeekDates, shiftDate } from '../../utils/meetings';
import { type ApiMutation, useApiMutation } from '../Common/useApiMutation';
import { useShareDownload } from '../Common/useFileSharing';
import { type PagedQuery, usePagedQuery } from '../Common/usePagedQuery';
import { useCurrentUser, useWorkspace } from '../Common/useSession';

const LIST_META = { refreshOn: ['meeting.changed'] } as const;

export function useMeetingsFrom(date: string): PagedQuery<MeetingSummary> {
  return usePagedQuery({
    queryKey: ['meetings', 'from', date],
    fetchPage: (cursor, options) =>
      listMeetings({ endsAfter: parseDate(date).toISOString(), cursor }, options),
    meta: LIST_META,
  });
}

export function useWeekMeetings(date: string): MeetingSummary[] {
  const [firstDate = date] = listWeekDates(date);
  const period = {
    endsAfter: parseDate(firstDate).toISOString(),
    startsBefore: parseDate(shiftDate(firstDate, 7)).toISOString(),
  };
  const query = useQuery({
    queryKey: ['meetings', period],
    queryFn: ({ signal }) =>
      fetchAllPages((params) => listMeetings({ ...period, ...params }, { signal })),
    meta: LIST_META,
  });
  return query.data ?? [];
}

export function usePastMeetings(): PagedQuery<MeetingSummary> {
  return usePagedQuery({
    queryKey: ['meetings', 'past'],
    fetchPage: (cursor, options) =>
      listMeetings(
        { startsBefore: new Date().toISOString(), isLatestFirst: true, cursor },
        options,
      ),
    meta: LIST_META,
  });
}

export function useMeeting(meetingId: string): UseQueryResult<MeetingResponse> {
  return useQuery({
    queryKey: ['meeting', meetingId],
    queryFn: ({ signal }) => getMeeting(meetingId, { signal }),
    meta: { refreshOn: ['meeting.changed', 'ticket.changed'] },
  });
}

export function useCanEditMeeting(meeting: MeetingResponse | undefined): boolean {
  const userId = useCurrentUser().id;
  const { isAdmin } = useWorkspace();
  return meeting?.isCancelled === false && (isAdmin || meeting.createdBy === userId);
}

export function useCancelMeeting(meetingId: string): ApiMutation<void, MeetingResponse> {
  return useApiMutation({
    mutationFn: () => cancelMeeting(meetingId),
    changes: ['meeting.changed'],
  });
}

export function useSetRsvp(meetingId: string): ApiMutation<Rsvp, MeetingResponse> {
  return useApiMutation({
    mutationFn: (rsvp) => setMeetingRsvp(meetingId, { rsvp }),
    changes: ['meeting.changed'],
  });
}

export function useCalendarDownload({ id, title }: MeetingResponse): {
  isPending: boolean;
  downloadFile: () => void;
} {
  const { isPending, mutate } = useShareDownload();
  return {
    isPending,
    downloadFile: () =>
      mutate({
        path: `/api/meetings/${id}/calendar-file`,
        name: `${title}.ics`,
        mime: 'text/calendar',
      }),
  };
}
