import { type ReactNode, useState } from 'react';

import AssigneeAvatar from './AssigneeAvatar';
import { createCycleOptions, createModuleOptions } from './ticketOptions';
import type { ColorName } from '../../config/theme';
import { useCycles } from '../../hooks/Board/useCycles';
import { useModules } from '../../hooks/Board/useModules';
import { useMember } from '../../hooks/Common/useMembers';
import { useWorkspaceToday } from '../../hooks/Common/useSession';
import type { TicketProperties } from '../../types/board';
import { formatCycleTiming } from '../../utils/cycles';
import { formatIsoDate, formatWeekdayDate, parseDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getDueDateColor } from '../../utils/tickets';
import ActionSheet from '../Common/ActionSheet';
import DateTimeSheet from '../Common/DateTimeSheet';
import Icon from '../Common/Icon';
import MemberPickerSheet from '../Common/MemberPickerSheet';
import OptionSheet from '../Common/OptionSheet';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';

interface TicketPropertyRowsProps {
  projectId: string;
  properties: TicketProperties;
  fill?: ColorName;
  /** Without it the rows are read-only. */
  onChange?: (changes: Partial<TicketProperties>) => void;
}

type Sheet = 'assignee' | 'cycle' | 'module' | 'dueDateMenu' | 'dueDate';

export default function TicketPropertyRows({
  projectId,
  properties,
  fill,
  onChange,
}: TicketPropertyRowsProps): ReactNode {
  const { assigneeId, cycleId, moduleId, dueDate } = properties;
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);
  const today = useWorkspaceToday();
  const assignee = useMember(assigneeId);
  const cycles = useCycles(projectId).data ?? [];
  const modules = useModules(projectId).data ?? [];
  const cycle = cycles.find(({ id }) => id === cycleId);
  const selectableCycles = cycles
    .filter(({ id, endDate }) => endDate >= today || id === cycleId)
    .reverse();

  function getRowProps(
    sheet: Sheet,
    value: string | null | undefined,
    emptyLabel = 'None',
  ): { value: string; valueColor?: ColorName; onPress?: () => void } {
    return {
      value: value ?? emptyLabel,
      ...(!value && { valueColor: 'textMuted' }),
      onPress: onChange && (() => setOpenSheet(sheet)),
    };
  }

  function handleClose(): void {
    setOpenSheet(null);
  }

  return (
    <>
      <RowGroup fill={fill}>
        <PropertyRow
          label="Assignee"
          leading={<AssigneeAvatar assigneeId={assigneeId} size={24} />}
          {...getRowProps('assignee', assignee?.displayName, 'Unassigned')}
        />
        <PropertyRow
          label="Cycle"
          leading={<Icon name="sync" size={20} />}
          {...getRowProps(
            'cycle',
            cycle && joinDetails(cycle.name, formatCycleTiming(cycle, today)),
          )}
        />
        <PropertyRow
          label="Module"
          leading={<Icon name="cube-outline" size={20} />}
          {...getRowProps('module', modules.find(({ id }) => id === moduleId)?.name)}
        />
        <PropertyRow
          label="Due date"
          leading={<Icon name="calendar-blank-outline" size={20} />}
          valueColor={getDueDateColor(properties, today)}
          {...getRowProps(
            dueDate ? 'dueDateMenu' : 'dueDate',
            dueDate && formatWeekdayDate(dueDate),
          )}
        />
      </RowGroup>
      <MemberPickerSheet
        isOpen={openSheet === 'assignee'}
        onClose={handleClose}
        title="Assignee"
        emptyLabel="Unassigned"
        userId={assigneeId}
        onChange={(value) => onChange?.({ assigneeId: value })}
      />
      <OptionSheet
        isOpen={openSheet === 'cycle'}
        onClose={handleClose}
        title="Cycle"
        options={createCycleOptions(selectableCycles, today, 'No cycle')}
        value={cycleId}
        onChange={(value) => onChange?.({ cycleId: value })}
      />
      <OptionSheet
        isOpen={openSheet === 'module'}
        onClose={handleClose}
        title="Module"
        options={createModuleOptions(modules, 'No module')}
        value={moduleId}
        onChange={(value) => onChange?.({ moduleId: value })}
      />
      <ActionSheet
        isOpen={openSheet === 'dueDateMenu'}
        onClose={handleClose}
        title="Due date"
        actions={[
          { label: 'Change date', icon: 'calendar-edit', onPress: () => setOpenSheet('dueDate') },
          {
            label: 'Remove due date',
            icon: 'calendar-remove',
            isDestructive: true,
            onPress: () => onChange?.({ dueDate: null }),
          },
        ]}
      />
      {openSheet === 'dueDate' && (
        <DateTimeSheet
          title="Due date"
          mode="date"
          initialValue={parseDate(dueDate ?? today)}
          onChange={(value) => onChange?.({ dueDate: formatIsoDate(value) })}
          onClose={handleClose}
        />
      )}
    </>
  );
}
