import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, fontWeights, typography } from '../../config/theme';
import { useGetMemberName } from '../../hooks/Common/useMembers';
import { showToast } from '../../services/feedback';
import { parseMarkup } from '../../utils/messageMarkup';
import AppText from '../Common/AppText';

interface MessageTextProps extends TextProps {
  body: string;
  isEdited?: boolean;
  color?: ColorName;
}

export default function MessageText({ body, isEdited, ...textProps }: MessageTextProps): ReactNode {
  const getMemberName = useGetMemberName();
  if (body === '') {
    return null;
  }
  return (
    <AppText {...textProps}>
      {parseMarkup(body).map(({ kind, text, isBold, isItalic }, index) => (
        <Text
          key={index}
          style={[
            kind !== 'text' && styles[kind],
            isBold && styles.bold,
            isItalic && styles.italic,
          ]}
          {...(kind === 'link' && { role: 'link', onPress: () => openLink(text) })}
        >
          {kind === 'mention' ? `@${getMemberName(text) || 'someone'}` : text}
        </Text>
      ))}
      {isEdited && <Text style={styles.editedMark}> (edited)</Text>}
    </AppText>
  );
}

function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', 'This link can’t be opened.'));
}

const styles = StyleSheet.create({
  bold: { fontWeight: fontWeights.bold },
  italic: { fontStyle: 'italic' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: typography.label.fontSize,
    color: colors.warning,
    backgroundColor: colors.surfaceLow,
  },
  link: { color: colors.accentText, textDecorationLine: 'underline' },
  mention: { color: colors.accentText, fontWeight: fontWeights.semibold },
  editedMark: { fontSize: typography.caption.fontSize, color: colors.textMuted },
});
