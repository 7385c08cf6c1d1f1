import type { ReactNode } from 'react';

import { createProjectOption } from './ticketOptions';
import { useProject, useProjects } from '../../hooks/Board/useProjects';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useHasPermission } from '../../hooks/Common/useSession';
import { useSpreadsheetActions } from '../../hooks/Imports/useSpreadsheetActions';
import type { SheetAction } from '../Common/ActionSheet';
import type { BottomSheetProps } from '../Common/BottomSheet';
import Divider from '../Common/Divider';
import ListRow from '../Common/ListRow';
import OptionSheet from '../Common/OptionSheet';

interface ProjectPickerSheetProps extends BottomSheetProps {
  projectId: string;
  onChange: (projectId: string) => void;
}

/** Switches the board's project, and is the board's menu. */
export default function ProjectPickerSheet({
  projectId,
  ...sheetProps
}: ProjectPickerSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('write_projects');
  const projects = [...(useProjects().data ?? [])].sort(
    (first, second) => Number(first.isArchived) - Number(second.isArchived),
  );
  const isArchived = useProject(projectId)?.isArchived;
  const { importAction, exportAction } = useSpreadsheetActions('ticket', projectId);
  const actions: (SheetAction | false)[] = [
    {
      label: 'Cycles and modules',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('ProjectSettings', { projectId }),
    },
    !isArchived && importAction,
    exportAction,
    canCreate && {
      label: 'New project',
      icon: 'plus',
      onPress: () => navigation.navigate('ProjectForm'),
    },
  ];

  function handlePress(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <OptionSheet
      {...sheetProps}
      title="Projects"
      options={projects.map(createProjectOption)}
      value={projectId}
    >
      <Divider />
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              onPress={() => handlePress(action)}
            />
          ),
      )}
    </OptionSheet>
  );
}
