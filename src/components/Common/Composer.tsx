import { type ReactNode, type Ref, useRef } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextInputSelectionChangeEvent,
  View,
} from 'react-native';

import EmojiPicker from './EmojiPicker';
import FieldError from './FieldError';
import IconButton from './IconButton';
import {
  colors,
  layout,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import type { IconName } from '../../types/icons';
import { formatCount } from '../../utils/text';

const MAX_VISIBLE_LINE_COUNT = 5;
const INPUT_PADDING = 11;

interface ComposerProps extends Pick<TextInputProps, 'onSelectionChange' | 'autoFocus'> {
  ref?: Ref<TextInput>;
  placeholder: string;
  value: string;
  /** Longer text is kept and explained, never cut off. */
  maxLength: number;
  onChangeText: (text: string) => void;
  onSend: () => void;
  sendLabel?: string;
  sendIcon?: IconName;
  /** Lets a message with attachments go without text. */
  allowsEmptyText?: boolean;
  leadingButton?: ReactNode;
  /** Shown above the input: attachments, suggestions, or what is being edited. */
  children?: ReactNode;
}

/** Pass it to `Screen` as `footer`, with `footerFill="surface"`. */
export default function Composer({
  maxLength,
  onSend,
  sendLabel = 'Send',
  sendIcon = 'send',
  allowsEmptyText,
  leadingButton,
  children,
  onSelectionChange,
  ...inputProps
}: ComposerProps): ReactNode {
  const { value, placeholder, onChangeText } = inputProps;
  const emojiPicker = useDisclosure();
  const excessLength = value.trim().length - maxLength;
  const canSend = (value.trim() !== '' || allowsEmptyText) && excessLength <= 0;
  const caretIndex = useRef(Infinity);

  function handleSelectionChange(event: TextInputSelectionChangeEvent): void {
    caretIndex.current = event.nativeEvent.selection.end;
    onSelectionChange?.(event);
  }

  function insertEmoji(emoji: string): void {
    onChangeText(value.slice(0, caretIndex.current) + emoji + value.slice(caretIndex.current));
    caretIndex.current += emoji.length;
  }

  return (
    <View style={styles.composer}>
      {children}
      {excessLength > 0 && (
        <FieldError message={`Shorten this by ${formatCount(excessLength, 'character')}.`} />
      )}
      <View style={styles.row}>
        {leadingButton}
        <View style={[layout.fill, styles.inputBox]}>
          <TextInput
            aria-label={placeholder}
            multiline
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            onSelectionChange={handleSelectionChange}
            style={styles.input}
            {...inputProps}
          />
          <IconButton
            icon="emoticon-outline"
            label="Insert emoji"
            size={22}
            onPress={emojiPicker.open}
          />
        </View>
        <IconButton
          icon={sendIcon}
          label={sendLabel}
          color="accent"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      <EmojiPicker isOpen={emojiPicker.isOpen} onSelect={insertEmoji} onClose={emojiPicker.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginRight: -spacing.sm },
  inputBox: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.minTouchTarget,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * INPUT_PADDING,
    paddingLeft: spacing.md,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    color: colors.textPrimary,
  },
});
