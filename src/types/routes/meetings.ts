export type MeetingRoutes = {
  MeetingDetail: { meetingId: string };
};
