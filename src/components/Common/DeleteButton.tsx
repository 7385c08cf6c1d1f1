import type { ReactNode } from 'react';

import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';
import { useDisclosure } from '../../hooks/Common/useDisclosure';

interface DeleteButtonProps {
  /** Completes "Delete …". */
  name: string;
  /** What the deletion does. */
  message: string;
  onConfirm: () => void;
}

/** The bin icon of a row, and its confirmation. */
export default function DeleteButton({ name, message, onConfirm }: DeleteButtonProps): ReactNode {
  const dialog = useDisclosure();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${name}`}
        size={20}
        color="textMuted"
        onPress={dialog.open}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={`Delete ${name}?`}
        message={message}
        confirmLabel="Delete"
        isDestructive
        onConfirm={onConfirm}
        onClose={dialog.close}
      />
    </>
  );
}
