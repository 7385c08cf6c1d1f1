import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../config/theme';
import { useDisclosure } from '../../hooks/Common/useDisclosure';
import { useIsLargeText } from '../../hooks/Common/useIsLargeText';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';
import type { Option } from '../Common/OptionList';
import OptionSheet from '../Common/OptionSheet';
import PressableRow from '../Common/PressableRow';

interface MappingRowProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** Undefined marks the row as needing a choice. */
  value: Value | undefined;
  isDisabled: boolean;
  onChange: (value: Value) => void;
}

export default function MappingRow<Value>({
  subtitle,
  isDisabled,
  ...sheetProps
}: MappingRowProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const isLargeText = useIsLargeText();
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? 'Choose';
  const color = value === undefined ? 'warning' : value ? 'accentText' : 'textMuted';
  return (
    <>
      <PressableRow
        aria-label={`${title}: ${label}`}
        disabled={isDisabled}
        style={styles.row}
        onPress={sheet.open}
      >
        <View style={[layout.fill, !isLargeText && layout.row]}>
          <View style={!isLargeText && layout.fill}>
            <AppText variant="bodyMedium" numberOfLines={1}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="label" color="textMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          <AppText
            variant="label"
            weight="medium"
            color={color}
            numberOfLines={2}
            style={!isLargeText && styles.inlineValue}
          >
            {label}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </PressableRow>
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingRight: 10 },
  inlineValue: { maxWidth: '46%', textAlign: 'right' },
});
