import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { ImportResponse, RowError } from '../../api/generated';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { joinDetails } from '../../utils/text';
import BottomSheet from '../Common/BottomSheet';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import RowGroup from '../Common/RowGroup';

const SHOWN_ERROR_COUNT = 3;

interface RowErrorListProps {
  job: ImportResponse;
  title: string;
}

export default function RowErrorList({
  job: { rowErrors, errorCount },
  title,
}: RowErrorListProps): ReactNode {
  const sheet = useDisclosure();
  if (errorCount === 0) {
    return null;
  }
  return (
    <>
      <RowGroup title={title} footnote="You can correct these rows and import the file again.">
        {rowErrors.slice(0, SHOWN_ERROR_COUNT).map(renderError)}
        {errorCount > SHOWN_ERROR_COUNT && (
          <ListRow
            title={`Show ${errorCount > rowErrors.length ? 'the first' : 'all'} ${rowErrors.length.toLocaleString()}`}
            color="accentText"
            onPress={sheet.open}
          />
        )}
      </RowGroup>
      <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <FlatList data={rowErrors} renderItem={({ item }) => renderError(item)} />
      </BottomSheet>
    </>
  );
}

function renderError({ rowNumber, column, message }: RowError): ReactElement {
  return (
    <ListRow
      key={rowNumber}
      accessible
      title={joinDetails(`Row ${rowNumber}`, column)}
      subtitle={message}
      subtitleLineCount={0}
      leading={<Icon name="alert-circle" size={18} color="danger" />}
    />
  );
}
