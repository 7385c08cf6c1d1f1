import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ImportSummary from './ImportSummary';
import RowErrorList from './RowErrorList';
import type { ImportResponse } from '../../api/generated';
import { layout, spacing } from '../../config/theme';
import { SPREADSHEET_LISTS } from '../../utils/spreadsheets';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import ProgressBar from '../Common/ProgressBar';
import ScrollContent from '../Common/ScrollContent';

interface ImportResultStepProps {
  job: ImportResponse;
}

export default function ImportResultStep({ job }: ImportResultStepProps): ReactNode {
  const { noun } = SPREADSHEET_LISTS[job.recordType];
  const isCompleted = job.status === 'completed';
  return (
    <ScrollContent>
      <View aria-live="polite" style={[layout.center, styles.outcome]}>
        <Icon
          name={isCompleted ? 'check-circle' : 'tray-arrow-down'}
          size={56}
          color={isCompleted ? 'success' : 'accent'}
        />
        <AppText role="heading" variant="title" align="center">
          {isCompleted
            ? `${formatCount(job.importedCount, noun)} imported`
            : `Importing ${formatCount(job.newCount, noun)}`}
        </AppText>
      </View>
      {isCompleted ? (
        <>
          <ImportSummary job={job} />
          <RowErrorList job={job} title="Skipped rows" />
        </>
      ) : (
        <>
          <ProgressBar
            label="Import"
            fraction={job.importedCount / job.newCount}
            trackColor="surface"
          />
          <AppText color="textSecondary" align="center">
            You can leave this screen. The import carries on.
          </AppText>
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.md, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
});
