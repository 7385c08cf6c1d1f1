import { type ReactNode, useState } from 'react';

import type { SheetAction } from './ActionSheet';
import ConfirmDialog, { type ConfirmDialogProps } from './ConfirmDialog';
import MenuButton from './MenuButton';

export interface MenuAction extends SheetAction {
  /** Asked before `onPress` runs. */
  confirmation?: Pick<ConfirmDialogProps, 'title' | 'message' | 'confirmLabel'>;
}

interface ConfirmingMenuButtonProps {
  actions: readonly (MenuAction | false)[];
  label?: string;
  title?: string;
}

/** A `MenuButton` whose actions can ask first. */
export default function ConfirmingMenuButton({
  actions,
  ...menuProps
}: ConfirmingMenuButtonProps): ReactNode {
  const [pendingAction, setPendingAction] = useState<MenuAction | null>(null);
  return (
    <>
      <MenuButton
        {...menuProps}
        actions={actions.map((action) =>
          action && action.confirmation
            ? { ...action, onPress: () => setPendingAction(action) }
            : action,
        )}
      />
      {pendingAction?.confirmation && (
        <ConfirmDialog
          {...pendingAction.confirmation}
          isOpen
          isDestructive={pendingAction.isDestructive}
          onConfirm={pendingAction.onPress}
          onClose={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

/** Returns the action "Delete lead" for the `noun` "lead". */
export function createDeleteAction(
  noun: string,
  onPress: () => void,
  message = 'This can’t be undone.',
): MenuAction {
  return {
    label: `Delete ${noun}`,
    icon: 'trash-can-outline',
    isDestructive: true,
    confirmation: { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete' },
    onPress,
  };
}
