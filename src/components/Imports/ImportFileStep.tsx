import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ImportRecordType } from '../../api/generated';
import { layout } from '../../config/theme';
import type { ImportFlow } from '../../hooks/Imports/useImport';
import AppText from '../Common/AppText';
import Card from '../Common/Card';
import FieldError from '../Common/FieldError';
import FileIcon from '../Common/FileIcon';
import IconButton from '../Common/IconButton';
import ListRow from '../Common/ListRow';
import ProgressBar from '../Common/ProgressBar';
import RowGroup from '../Common/RowGroup';
import ScrollContent from '../Common/ScrollContent';
import UploadArea from '../Common/UploadArea';

const COLUMN_HINTS: Record<ImportRecordType, string> = {
  customer: 'Each row needs a name. Contact, email, phone, address and tax number are optional.',
  lead: 'Each row needs a name. Company, email, phone, source, stage and owner are optional.',
  deal: 'Each row needs a title and a customer. Value, stage, dates and owner are optional.',
  inventory_item:
    'Each row needs a SKU and a name. Category, quantity, reorder level and price are optional.',
  ticket: 'Each row needs a title. Status, priority, points, assignee and due date are optional.',
};

interface ImportFileStepProps {
  recordType: ImportRecordType;
  flow: ImportFlow;
}

export default function ImportFileStep({
  recordType,
  flow: { upload, uploadError, chooseFile },
}: ImportFileStepProps): ReactNode {
  return (
    <ScrollContent>
      {upload ? (
        <Card>
          <View style={layout.row}>
            <FileIcon fileName={upload.fileName} fill="background" />
            <View style={layout.fill}>
              <AppText variant="bodyMedium" numberOfLines={1}>
                {upload.fileName}
              </AppText>
              <AppText variant="label" color="textMuted">
                {upload.sentFraction < 1 ? 'Uploading…' : 'Reading the rows…'}
              </AppText>
            </View>
            <IconButton icon="close" label="Cancel upload" onPress={upload.cancel} />
          </View>
          <ProgressBar label="Upload" fraction={upload.sentFraction} height={4} />
        </Card>
      ) : (
        <UploadArea
          label="Choose a spreadsheet"
          hint="CSV or XLSX, up to 25 MB and 50,000 rows"
          onPress={chooseFile}
        />
      )}
      <FieldError message={uploadError?.message} />
      <RowGroup title="How it works">
        <ListRow
          icon="table"
          title="Use the file you have"
          subtitle={COLUMN_HINTS[recordType]}
          subtitleLineCount={0}
        />
        <ListRow
          icon="eye-check-outline"
          title="Check before it’s saved"
          subtitle="You see how the columns were matched, and any rows with problems."
          subtitleLineCount={0}
        />
        <ListRow
          icon="content-duplicate"
          title="No duplicates"
          subtitle="Rows that are already here are skipped, and never overwritten."
          subtitleLineCount={0}
        />
      </RowGroup>
    </ScrollContent>
  );
}
