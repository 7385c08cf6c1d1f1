import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, fontWeights } from '../../config/theme';
import { splitAtMatches, trimToFirstMatch } from '../../utils/highlight';
import AppText from '../Common/AppText';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  query: string;
}

export default function HighlightedText({
  text,
  query,
  ...textProps
}: HighlightedTextProps): ReactNode {
  return (
    <AppText numberOfLines={1} {...textProps}>
      {trimToFirstMatch(splitAtMatches(text, query)).map((segment, index) => (
        <Text key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: {
    color: colors.accentText,
    fontWeight: fontWeights.semibold,
    backgroundColor: colors.accentSubtle,
  },
});
