import type { MeetingRoutes } from '../../types/routes/meetings';
import ActionItemFormScreen from '../../views/Meetings/ActionItemFormScreen';
import MeetingDetailScreen from '../../views/Meetings/MeetingDetailScreen';
import MeetingFormScreen from '../../views/Meetings/MeetingFormScreen';
import MeetingNotesFormScreen from '../../views/Meetings/MeetingNotesFormScreen';
import PastMeetingsScreen from '../../views/Meetings/PastMeetingsScreen';
import type { ScreenMap } from '../ScreenStack';

export const meetingScreens: ScreenMap<MeetingRoutes> = {
  MeetingDetail: { component: MeetingDetailScreen },
  MeetingForm: { component: MeetingFormScreen, isForm: true },
  MeetingNotesForm: { component: MeetingNotesFormScreen, isForm: true },
  ActionItemForm: { component: ActionItemFormScreen, isForm: true },
  PastMeetings: { component: PastMeetingsScreen },
};
