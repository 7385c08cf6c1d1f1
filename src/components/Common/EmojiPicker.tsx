import type { ReactNode } from 'react';
import EmojiKeyboardModal from 'rn-emoji-keyboard';

import { emojiPickerTheme } from '../../config/libraryThemes';

interface EmojiPickerProps {
  isOpen: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export default function EmojiPicker({ isOpen, onSelect, onClose }: EmojiPickerProps): ReactNode {
  if (!isOpen) {
    return null;
  }
  return (
    <EmojiKeyboardModal
      open
      enableSearchBar
      categoryPosition="top"
      defaultHeight="55%"
      theme={emojiPickerTheme}
      onEmojiSelected={({ emoji }) => onSelect(emoji)}
      onClose={onClose}
    />
  );
}
