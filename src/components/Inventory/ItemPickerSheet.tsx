import type { ReactNode } from 'react';

import ItemPickerList from './ItemPickerList';
import type { InventoryItemResponse } from '../../api/generated';
import BottomSheet from '../Common/BottomSheet';

interface ItemPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (item: InventoryItemResponse) => void;
}

export default function ItemPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: ItemPickerSheetProps): ReactNode {
  function handleSelect(item: InventoryItemResponse): void {
    onClose();
    onSelect(item);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Choose an item" isTall>
      <ItemPickerList onSelect={handleSelect} />
    </BottomSheet>
  );
}
