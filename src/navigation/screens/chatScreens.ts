import type { ChatRoutes } from '../../types/routes/chat';
import type { ScreenMap } from '../ScreenStack';

export const chatScreens: ScreenMap<ChatRoutes> = {};
