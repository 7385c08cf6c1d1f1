import type { ReactNode } from 'react';

import ConfirmDialog, { type ConfirmDialogProps } from './ConfirmDialog';

interface DiscardChangesDialogProps extends Pick<
  ConfirmDialogProps,
  'isOpen' | 'onConfirm' | 'onClose'
> {
  title?: string;
  message?: string;
}

export default function DiscardChangesDialog({
  title = 'Discard your changes?',
  message = 'What you entered hasn’t been saved.',
  ...dialogProps
}: DiscardChangesDialogProps): ReactNode {
  return (
    <ConfirmDialog
      {...dialogProps}
      title={title}
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
    />
  );
}
