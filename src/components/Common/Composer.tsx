import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import EmojiPicker from './EmojiPicker';
import FieldError from './FieldError';
import IconButton from './IconButton';
import { colors, layout, MAX_FONT_SCALE, radius, spacing, typography } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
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
  allowsEmptyText,
  leadingButton,
  children,
  ...inputProps
}: ComposerProps): ReactNode {
  const { value, placeholder, onChangeText } = inputProps;
  const emojiPicker = useDisclosure();
  const excessLength = value.trim().length - maxLength;
  const canSend = (value.trim() !== '' || allowsEmptyText) && excessLength <= 0;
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
          icon="send"
          label={sendLabel}
          color="accent"
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
      <EmojiPicker
        isOpen={emojiPicker.isOpen}
        onSelect={(emoji) => onChangeText(value + emoji)}
        onClose={emojiPicker.close}
      />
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
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * INPUT_PADDING,
    paddingLeft: spacing.md,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    color: colors.textPrimary,
  },
});
