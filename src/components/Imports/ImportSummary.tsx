import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportResponse } from '../../api/generated';
import { type ColorName, colors, layout, spacing } from '../../config/theme';
import { formatCount } from '../../utils/text';
import AppText from '../Common/AppText';
import Button from '../Common/Button';
import Card from '../Common/Card';
import FileIcon from '../Common/FileIcon';

interface ImportSummaryProps {
  job: ImportResponse;
  onChangeFile?: () => void;
}

export default function ImportSummary({ job, onChangeFile }: ImportSummaryProps): ReactNode {
  const counts: [string, number, ColorName][] = [
    [job.status === 'completed' ? 'Imported' : 'New', job.newCount, 'success'],
    ['Already here', job.existingCount, 'textPrimary'],
    [job.errorCount === 1 ? 'Problem' : 'Problems', job.errorCount, 'danger'],
  ];
  return (
    <Card>
      <View style={layout.row}>
        <FileIcon fileName={job.fileName} fill="background" />
        <View style={layout.fill}>
          <AppText variant="bodyMedium" numberOfLines={1}>
            {job.fileName}
          </AppText>
          <AppText variant="label" color="textMuted">
            {formatCount(job.rowCount, 'row')}
          </AppText>
        </View>
        {onChangeFile && (
          <Button
            label="Change"
            accessibilityLabel="Change file"
            variant="text"
            isCompact
            onPress={onChangeFile}
          />
        )}
      </View>
      {job.blockingMessage === null && (
        <View style={styles.counts}>
          {counts.map(([label, count, color]) => (
            <View key={label} accessible aria-label={`${label}: ${count}`} style={styles.count}>
              <AppText variant="title" color={count > 0 ? color : 'textMuted'} isTabular>
                {count.toLocaleString()}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '28%' },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
