import type { ReactNode } from 'react';

import type { TrashEntry } from '../../api/generated';
import { useCanChangeEntry } from '../../hooks/Documents/useDocuments';
import { usePurgeTrashEntry, useRestoreTrashEntry } from '../../hooks/Documents/useTrash';
import { describeTrashRetention } from '../../utils/documentLabels';
import ButtonRow from '../Common/ButtonRow';
import ConfirmingMenuButton from '../Common/ConfirmingMenuButton';
import FileIcon from '../Common/FileIcon';
import IconTile from '../Common/IconTile';

interface TrashRowProps {
  entry: TrashEntry;
}

export default function TrashRow({ entry }: TrashRowProps): ReactNode {
  const canChange = useCanChangeEntry(entry);
  const restoration = useRestoreTrashEntry();
  const purge = usePurgeTrashEntry();
  return (
    <ButtonRow
      title={entry.name}
      subtitle={describeTrashRetention(entry)}
      leading={entry.isFolder ? <IconTile icon="folder" /> : <FileIcon fileName={entry.name} />}
      button={
        canChange && (
          <ConfirmingMenuButton
            key={entry.id}
            label={`Actions for ${entry.name}`}
            title={entry.name}
            actions={[
              { label: 'Restore', icon: 'restore', onPress: () => restoration.mutate(entry.id) },
              entry.purgeAt !== null && {
                label: 'Delete for good',
                icon: 'delete-forever-outline',
                isDestructive: true,
                confirmation: {
                  title: 'Delete this for good?',
                  message: `“${entry.name}” can’t be restored afterwards.`,
                  confirmLabel: 'Delete',
                },
                onPress: () => purge.mutate(entry.id),
              },
            ]}
          />
        )
      }
    />
  );
}
