import type { ReactNode } from 'react';
import { View } from 'react-native';

import DocumentMenu from './DocumentMenu';
import type { DocumentResponse } from '../../api/generated';
import { useAppNavigation } from '../../hooks/Common/useAppNavigation';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import { useMember } from '../../hooks/Common/useMembers';
import { formatShortDate, getRelativeDayName } from '../../utils/dates';
import { formatFileSize } from '../../utils/files';
import { SIGNING_STATUS_BADGES } from '../../utils/salesLabels';
import { getFirstName, joinDetails } from '../../utils/text';
import ButtonRow from '../Common/ButtonRow';
import FileIcon from '../Common/FileIcon';
import StatusBadge from '../Common/StatusBadge';
import Thumbnail from '../Common/Thumbnail';

interface DocumentRowProps {
  document: DocumentResponse;
  /** Names the folder instead of the uploader, as a search result does. */
  showsFolder?: boolean;
}

export default function DocumentRow({ document, showsFolder }: DocumentRowProps): ReactNode {
  const navigation = useAppNavigation();
  const uploader = useMember(document.createdBy);
  const isLargeText = useIsLargeText();
  const { file, signingRequest, createdAt } = document;
  const badge = signingRequest && SIGNING_STATUS_BADGES[signingRequest.status];
  const origin = showsFolder
    ? (document.folderName ?? 'Documents')
    : uploader && getFirstName(uploader.displayName);
  return (
    <ButtonRow
      title={file.name}
      aria-label={joinDetails(file.name, badge?.label)}
      subtitle={joinDetails(
        isLargeText && badge?.label,
        formatFileSize(file.sizeBytes),
        origin,
        getRelativeDayName(createdAt) ?? formatShortDate(createdAt),
      )}
      leading={file.thumbnailUrl ? <Thumbnail file={file} /> : <FileIcon fileName={file.name} />}
      trailing={
        badge &&
        !isLargeText && (
          <View>
            <StatusBadge {...badge} />
          </View>
        )
      }
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
      // The key closes an open sheet when the list recycles this row for another file.
      button={
        <DocumentMenu key={document.id} document={document} label={`Actions for ${file.name}`} />
      }
    />
  );
}
