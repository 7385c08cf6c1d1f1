import type { ActionItemResponse, MeetingResponse } from '../../api/generated';

export type MeetingRoutes = {
  MeetingDetail: { meetingId: string };
  /** `date` is the `YYYY-MM-DD` day that a new meeting starts on. */
  MeetingForm: { meeting?: MeetingResponse; date?: string };
  MeetingNotesForm: { meeting: MeetingResponse };
  ActionItemForm: { meetingId: string; item?: ActionItemResponse };
  PastMeetings: undefined;
};
