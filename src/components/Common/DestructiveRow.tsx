import type { ReactNode } from 'react';

import ConfirmDialog, { type ConfirmDialogProps } from './ConfirmDialog';
import ListRow from './ListRow';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { IconName } from '../../types/icons';

interface DestructiveRowProps extends Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'onConfirm'
> {
  label: string;
  icon: IconName;
}

/** A row whose action runs after a confirmation. */
export default function DestructiveRow({
  label,
  icon,
  ...dialogProps
}: DestructiveRowProps): ReactNode {
  const dialog = useDisclosure();
  return (
    <>
      <ListRow title={label} icon={icon} color="danger" onPress={dialog.open} />
      <ConfirmDialog {...dialogProps} isDestructive isOpen={dialog.isOpen} onClose={dialog.close} />
    </>
  );
}
