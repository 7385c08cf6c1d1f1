import PriorityIcon from './PriorityIcon';
import StatusIcon from './StatusIcon';
import {
  type CycleResponse,
  type ModuleResponse,
  type ProjectResponse,
  TicketPriority,
  TicketStatus,
} from '../../api/generated';
import { createTicketBodyPointsMax } from '../../api/generated/requestSchemas';
import { formatCycleDetails } from '../../utils/cycles';
import { joinDetails } from '../../utils/text';
import { formatPoints, TICKET_PRIORITY_LABELS, TICKET_STATUS_LABELS } from '../../utils/tickets';
import Avatar from '../Common/Avatar';
import type { Option } from '../Common/OptionList';

export const STATUS_OPTIONS = Object.values(TicketStatus).map((status) => ({
  value: status,
  label: TICKET_STATUS_LABELS[status],
  leading: <StatusIcon status={status} />,
}));

export const PRIORITY_OPTIONS = Object.values(TicketPriority).map((priority) => ({
  value: priority,
  label: TICKET_PRIORITY_LABELS[priority],
  leading: <PriorityIcon priority={priority} />,
}));

export const POINT_OPTIONS = Array.from(
  { length: createTicketBodyPointsMax + 1 },
  (_value, points) => ({ value: points, label: formatPoints(points) }),
);

export function createCycleOptions(
  cycles: readonly CycleResponse[],
  today: string,
  emptyLabel: string,
): Option<string | null>[] {
  return [
    { value: null, label: emptyLabel },
    ...cycles.map((cycle) => ({
      value: cycle.id,
      label: cycle.name,
      description: formatCycleDetails(cycle, today),
    })),
  ];
}

export function createModuleOptions(
  modules: readonly ModuleResponse[],
  emptyLabel: string,
): Option<string | null>[] {
  return [
    { value: null, label: emptyLabel },
    ...modules.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function createProjectOption({
  id,
  name,
  key,
  isArchived,
}: ProjectResponse): Option<string> {
  return {
    value: id,
    label: name,
    description: joinDetails(key, isArchived && 'Archived'),
    leading: <Avatar id={id} name={name} size={32} shape="tile" />,
  };
}
