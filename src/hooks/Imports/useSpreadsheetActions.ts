import type { ExportRecordType, Permission } from '../../api/generated';
import type { IconName } from '../../types/icons';
import { isImportable, SPREADSHEET_LISTS } from '../../utils/spreadsheets';
import { useAppNavigation } from '../Common/useAppNavigation';
import { useShareDownload } from '../Common/useFileSharing';
import { useWorkspace, useWorkspaceToday } from '../Common/useSession';

interface ListAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface SpreadsheetActions {
  /** For a menu, or as an empty state's `secondaryAction`. False without the permission. */
  importAction: ListAction | false;
  exportAction: ListAction | false;
}

/** Tickets need `projectId`. */
export function useSpreadsheetActions(
  recordType: ExportRecordType,
  projectId?: string,
): SpreadsheetActions {
  const { noun, readPermission, writePermission } = SPREADSHEET_LISTS[recordType];
  const navigation = useAppNavigation();
  const { permissions } = useWorkspace();
  const today = useWorkspaceToday();
  const download = useShareDownload();
  const isAllowed = (permission?: Permission): boolean =>
    !permission || permissions.includes(permission);

  function exportList(): void {
    if (!download.isPending) {
      download.mutate({
        path: `/api/exports/${recordType}${projectId ? `?projectId=${projectId}` : ''}`,
        name: `${noun}s-${today}.csv`,
        mime: 'text/csv',
      });
    }
  }

  return {
    importAction: isImportable(recordType) &&
      isAllowed(writePermission) && {
        label: `Import ${noun}s`,
        icon: 'tray-arrow-down',
        onPress: () => navigation.navigate('Import', { recordType, projectId }),
      },
    exportAction: isAllowed(readPermission) && {
      label: `Export ${noun}s`,
      icon: 'export-variant',
      onPress: exportList,
    },
  };
}
