import type { ReactNode } from 'react';

import ActionBar from '../../components/Common/ActionBar';
import Button from '../../components/Common/Button';
import DiscardChangesGuard from '../../components/Common/DiscardChangesGuard';
import Screen from '../../components/Common/Screen';
import StackHeader from '../../components/Common/StackHeader';
import ImportActionBar from '../../components/Imports/ImportActionBar';
import ImportFileStep from '../../components/Imports/ImportFileStep';
import ImportResultStep from '../../components/Imports/ImportResultStep';
import ImportReviewStep from '../../components/Imports/ImportReviewStep';
import { useImport } from '../../hooks/Imports/useImport';
import type { ScreenProps } from '../../types/routes';
import { SPREADSHEET_LISTS } from '../../utils/spreadsheets';

export default function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactNode {
  const { recordType } = route.params;
  const flow = useImport(route.params);
  const { job } = flow;
  const header = (
    <StackHeader title={`Import ${SPREADSHEET_LISTS[recordType].noun}s`} backIcon="close" />
  );
  if (!job) {
    return (
      <Screen header={header} offlineMessage="Importing needs a connection.">
        <ImportFileStep recordType={recordType} flow={flow} />
      </Screen>
    );
  }
  if (job.status === 'draft' || job.status === 'failed') {
    return (
      <Screen
        header={header}
        offlineMessage="Importing needs a connection."
        footer={<ImportActionBar job={job} flow={flow} />}
      >
        <ImportReviewStep job={job} flow={flow} />
        <DiscardChangesGuard
          hasUnsavedChanges={job.newCount > 0}
          title="Discard this import?"
          message="Nothing has been imported yet."
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        job.status === 'completed' && (
          <ActionBar>
            <Button label="Done" onPress={navigation.goBack} />
          </ActionBar>
        )
      }
    >
      <ImportResultStep job={job} />
    </Screen>
  );
}
