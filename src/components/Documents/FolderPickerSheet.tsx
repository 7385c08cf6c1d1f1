import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { FolderResponse } from '../../api/generated';
import { layout } from '../../config/theme';
import { useFolders } from '../../hooks/Documents/useFolders';
import AppText from '../Common/AppText';
import BottomSheet from '../Common/BottomSheet';
import Button from '../Common/Button';
import Icon from '../Common/Icon';
import ListRow from '../Common/ListRow';
import QueryList from '../Common/QueryList';

interface FolderPickerSheetProps {
  /** Where the file or folder is now. Null is the top level. */
  currentFolderId: string | null;
  /** Left out, since a folder cannot move into itself. */
  movedFolderId?: string;
  onSelect: (folderId: string | null) => void;
  onClose: () => void;
}

/** Chooses a destination. It is open for as long as it is mounted. */
export default function FolderPickerSheet({
  currentFolderId,
  movedFolderId,
  onSelect,
  onClose,
}: FolderPickerSheetProps): ReactNode {
  const [path, setPath] = useState<FolderResponse[]>([]);
  const destination = path.at(-1);
  const destinationId = destination?.id ?? null;
  const folders = useFolders(destination?.id);

  function handleMove(): void {
    onClose();
    onSelect(destinationId);
  }

  return (
    <BottomSheet
      isOpen
      isTall
      title={`Move to ${destination?.name ?? 'Documents'}`}
      onClose={onClose}
    >
      {destination && (
        <ListRow
          title={`Back to ${path.at(-2)?.name ?? 'Documents'}`}
          icon="arrow-left"
          color="accentText"
          onPress={() => setPath(path.slice(0, -1))}
        />
      )}
      <View style={layout.fill}>
        <QueryList
          query={folders}
          rows={folders.data?.filter(({ id }) => id !== movedFolderId)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              leading={<Icon name="folder" size={28} color="accentText" />}
              hasChevron
              onPress={() => setPath([...path, item])}
            />
          )}
          emptyState={
            <AppText color="textMuted" align="center" style={layout.screenContent}>
              No folders in here.
            </AppText>
          }
        />
      </View>
      <View style={layout.screenContent}>
        <Button
          label="Move here"
          isDisabled={destinationId === currentFolderId}
          onPress={handleMove}
        />
      </View>
    </BottomSheet>
  );
}
