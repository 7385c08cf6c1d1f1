import type { CycleResponse, ModuleResponse, ProjectResponse } from '../../api/generated';
import type { TicketProperties } from '../board';

export type BoardRoutes = {
  TicketDetail: { ticketId: string };
  /** Without `projectId` the user chooses the project. */
  TicketForm: {
    projectId?: string;
    defaults?: Partial<TicketProperties>;
    sourceMessage?: { id: string; channelId: string; body: string };
  };
  TicketActivity: { ticketId: string };
  ProjectForm: { project: ProjectResponse } | undefined;
  ProjectSettings: { projectId: string };
  CycleForm: { projectId: string; cycle?: CycleResponse };
  ModuleForm: { projectId: string; module?: ModuleResponse };
  CycleProgress: { projectId: string; cycleId?: string };
};
