import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import {
  type ColorName,
  colors,
  layout,
  MAX_BAR_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '../../config/theme';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

interface PeriodSelectorProps {
  title: string;
  detail?: string;
  /** Names the buttons: "Previous week", "Next week". */
  unit: string;
  /** Without a handler its button is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  fill?: ColorName;
}

export default function PeriodSelector({
  title,
  detail,
  unit,
  onPrevious,
  onNext,
  fill = 'surface',
}: PeriodSelectorProps): ReactNode {
  return (
    <View style={[layout.row, styles.selector, { backgroundColor: colors[fill] }]}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unit}`}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <AppText
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={layout.fill}
      >
        {title}
        {detail && (
          <AppText
            color="textMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >{`  ${preventLineBreaks(detail)}`}</AppText>
        )}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={`Next ${unit}`}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}

/** A line may break after a dash, even before a no-break space. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('–', `–${WORD_JOINER}`);
}

const styles = StyleSheet.create({
  selector: { minHeight: sizes.control, paddingHorizontal: spacing.xs, borderRadius: radius.lg },
});
