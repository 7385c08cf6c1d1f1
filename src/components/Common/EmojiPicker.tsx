import type { ReactNode } from 'react';

import BottomSheet from './BottomSheet';
import EmojiBrowser from '../Emojis/EmojiBrowser';

interface EmojiPickerProps {
  isOpen: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export default function EmojiPicker({ isOpen, onSelect, onClose }: EmojiPickerProps): ReactNode {
  function handleSelect(emoji: string): void {
    onClose();
    onSelect(emoji);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <EmojiBrowser onSelect={handleSelect} />
    </BottomSheet>
  );
}
