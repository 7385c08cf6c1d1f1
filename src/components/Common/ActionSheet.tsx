import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import Divider from './Divider';
import ListRow from './ListRow';
import type { IconName } from '../../types/icons';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends BottomSheetProps {
  /** Destructive actions go last. False entries are skipped. */
  actions: readonly (SheetAction | false)[];
}

export default function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  function handlePress(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ScrollView bounces={false}>
        {children}
        {actions
          .filter((action) => action !== false)
          .map((action, index) => (
            <Fragment key={action.label}>
              {action.isDestructive && index > 0 && <Divider />}
              <ListRow
                title={action.label}
                aria-label={action.label}
                icon={action.icon}
                color={action.isDestructive ? 'danger' : undefined}
                onPress={() => handlePress(action)}
              />
            </Fragment>
          ))}
      </ScrollView>
    </BottomSheet>
  );
}
