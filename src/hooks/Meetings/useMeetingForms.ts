import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  createMeeting,
  getBookedMembers,
  type MeetingResponse,
  updateMeeting,
} from '../../api/generated';
import {
  createMeetingBody,
  createMeetingBodyAgendaItemMax,
  createMeetingBodyInviteeIdsMax,
  updateMeetingBody,
} from '../../api/generated/requestSchemas';
import { showToast } from '../../services/feedback';
import type { MeetingRoutes } from '../../types/routes/meetings';
import { pickChangedFields } from '../../utils/changedFields';
import { parseDate } from '../../utils/dates';
import { suggestMeetingTimes } from '../../utils/meetings';
import { type SchemaForm, useApiForm } from '../Common/useApiForm';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useIdempotentCreate } from '../Common/useIdempotentCreate';
import { useCurrentUser } from '../Common/useSession';

const meetingSchema = createMeetingBody
  .extend({
    // A field array holds objects. A row that is left empty is dropped.
    agenda: z
      .array(z.object({ text: z.string().trim().max(createMeetingBodyAgendaItemMax) }))
      .transform((items) => items.map(({ text }) => text).filter(Boolean)),
    inviteeIds: z
      .array(z.string())
      .min(1, 'Invite at least one person.')
      .max(createMeetingBodyInviteeIdsMax),
  })
  .refine(({ startsAt, endsAt }) => parseDate(endsAt) > parseDate(startsAt), {
    path: ['endsAt'],
    message: 'The end must be after the start.',
  });
const notesSchema = updateMeetingBody.pick({ notes: true });

export type MeetingForm = SchemaForm<typeof meetingSchema>;

export function useMeetingForm({ meeting, date }: MeetingRoutes['MeetingForm']): MeetingForm {
  const navigation = useAppNavigation();
  const createMeetingOnce = useIdempotentCreate(createMeeting, updateMeeting);
  const [newMeeting] = useState(() => ({
    title: '',
    ...suggestMeetingTimes(date, new Date()),
    agenda: [],
    inviteeIds: [],
    location: '',
    channelId: null,
  }));
  return useApiForm({
    schema: meetingSchema,
    defaultValues: meeting
      ? { ...meeting, agenda: meeting.agenda.map((text) => ({ text })) }
      : newMeeting,
    mutationFn: (values) =>
      meeting
        ? updateMeeting(meeting.id, pickChangedFields(values, meeting))
        : createMeetingOnce(values),
    changes: ['meeting.changed'],
    successMessage: meeting ? 'Meeting updated' : 'Meeting scheduled',
    onSaved: ({ id }) =>
      meeting ? navigation.goBack() : navigation.replace('MeetingDetail', { meetingId: id }),
  });
}

/** Returns the form's participants who have another meeting at its time. */
export function useBookedParticipantIds(
  { control }: MeetingForm,
  meeting: MeetingResponse | undefined,
): string[] {
  const userId = useCurrentUser().id;
  const [startsAt, endsAt, inviteeIds] = useWatch({
    control,
    name: ['startsAt', 'endsAt', 'inviteeIds'],
  });
  const params = { startsAt, endsAt, ignoredMeetingId: meeting?.id };
  const { data } = useQuery({
    queryKey: ['bookedMembers', params],
    queryFn: ({ signal }) => getBookedMembers(params, { signal }),
    meta: { refreshOn: ['meeting.changed'], isPersisted: false },
    staleTime: 0,
  });
  return [...new Set([meeting?.createdBy ?? userId, ...inviteeIds])].filter((id) =>
    data?.userIds.includes(id),
  );
}

export function useMeetingNotesForm({
  id,
  notes,
}: MeetingResponse): SchemaForm<typeof notesSchema> {
  const navigation = useAppNavigation();
  return useApiForm({
    schema: notesSchema,
    defaultValues: { notes },
    mutationFn: (values) => updateMeeting(id, { ...values, baseNotes: notes }),
    changes: ['meeting.changed'],
    onSuccess(meeting, values) {
      if (meeting.notes !== values.notes?.trim()) {
        showToast('info', 'A colleague also edited the notes. Both edits were kept.');
      }
    },
    onSaved: () => navigation.goBack(),
  });
}
