import type { BoardRoutes } from '../../types/routes/board';
import CycleFormScreen from '../../views/Board/CycleFormScreen';
import CycleProgressScreen from '../../views/Board/CycleProgressScreen';
import ModuleFormScreen from '../../views/Board/ModuleFormScreen';
import ProjectFormScreen from '../../views/Board/ProjectFormScreen';
import ProjectSettingsScreen from '../../views/Board/ProjectSettingsScreen';
import TicketActivityScreen from '../../views/Board/TicketActivityScreen';
import TicketDetailScreen from '../../views/Board/TicketDetailScreen';
import TicketFormScreen from '../../views/Board/TicketFormScreen';
import type { ScreenMap } from '../ScreenStack';

export const boardScreens: ScreenMap<BoardRoutes> = {
  TicketDetail: { component: TicketDetailScreen },
  TicketForm: { component: TicketFormScreen, isForm: true },
  TicketActivity: { component: TicketActivityScreen },
  ProjectForm: { component: ProjectFormScreen, isForm: true },
  ProjectSettings: { component: ProjectSettingsScreen },
  CycleForm: { component: CycleFormScreen, isForm: true },
  ModuleForm: { component: ModuleFormScreen, isForm: true },
  CycleProgress: { component: CycleProgressScreen },
};
