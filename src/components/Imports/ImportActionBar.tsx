import type { ReactNode } from 'react';

import type { ImportResponse } from '../../api/generated';
import type { ImportFlow } from '../../hooks/Imports/useImport';
import { SPREADSHEET_LISTS } from '../../utils/spreadsheets';
import { formatCount } from '../../utils/text';
import ActionBar from '../Common/ActionBar';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

interface ImportActionBarProps {
  job: ImportResponse;
  flow: ImportFlow;
}

export default function ImportActionBar({ job, flow }: ImportActionBarProps): ReactNode {
  const { blockingMessage, newCount, errorCount } = job;
  const canImport = blockingMessage === null && newCount > 0;
  const skipNotice =
    errorCount > 0 && `${formatCount(errorCount, 'row')} with problems will be skipped.`;
  const notice =
    blockingMessage ?? (newCount === 0 ? 'This file has nothing new to import.' : skipNotice);
  return (
    <ActionBar
      summary={
        notice && (
          <AppText variant="label" color="warning" align="center">
            {notice}
          </AppText>
        )
      }
    >
      <Button
        label={
          canImport
            ? `Import ${formatCount(newCount, SPREADSHEET_LISTS[job.recordType].noun)}`
            : 'Import'
        }
        isDisabled={!canImport}
        isLoading={flow.isSaving}
        onPress={flow.commitJob}
      />
    </ActionBar>
  );
}
