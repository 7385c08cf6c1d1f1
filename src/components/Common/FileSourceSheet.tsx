import type { ReactNode } from 'react';

import ActionSheet, { type SheetAction } from './ActionSheet';
import type { BottomSheetProps } from './BottomSheet';
import { useServices } from '../../hooks/Common/useServices';
import { useShowError } from '../../hooks/Common/useShowError';
import type { LocalFile } from '../../types/files';

interface FileSourceSheetProps extends BottomSheetProps {
  /** Receives at least one file, of any size. */
  onPick: (files: LocalFile[]) => void;
  /** Offers one photo only, as for a profile picture or logo. */
  isSinglePhoto?: boolean;
  extraActions?: readonly (SheetAction | false)[];
}

export default function FileSourceSheet({
  onPick,
  isSinglePhoto = false,
  extraActions = [],
  ...sheetProps
}: FileSourceSheetProps): ReactNode {
  const { filePicker } = useServices();
  const showError = useShowError();
  const options = { allowsMultiple: !isSinglePhoto };

  function handleSelection(selection: Promise<LocalFile[]>): void {
    selection.then((files) => files.length > 0 && onPick(files)).catch(showError);
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: 'Photo library',
          icon: 'image-outline',
          onPress: () => handleSelection(filePicker.pickPhotos(options)),
        },
        {
          label: 'Take a photo',
          icon: 'camera-outline',
          onPress: () => handleSelection(filePicker.takePhoto()),
        },
        !isSinglePhoto && {
          label: 'Choose a file',
          icon: 'file-outline',
          onPress: () => handleSelection(filePicker.pickDocuments(options)),
        },
        ...extraActions,
      ]}
    />
  );
}
