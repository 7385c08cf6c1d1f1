import type { MeetingRoutes } from '../../types/routes/meetings';
import type { ScreenMap } from '../ScreenStack';

export const meetingScreens: ScreenMap<MeetingRoutes> = {};
