import type { ReactNode } from 'react';

import ActionSheet, { type SheetAction } from './ActionSheet';
import IconButton from './IconButton';
import { useDisclosure } from '../../hooks/Common/useDisclosure';

interface MenuButtonProps {
  actions: readonly (SheetAction | false)[];
  label?: string;
  title?: string;
}

/** The three-dot button and its sheet. It is hidden when no action applies. */
export default function MenuButton({
  actions,
  label = 'More actions',
  title,
}: MenuButtonProps): ReactNode {
  const sheet = useDisclosure();
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={sheet.open} />
      <ActionSheet isOpen={sheet.isOpen} onClose={sheet.close} title={title} actions={actions} />
    </>
  );
}
