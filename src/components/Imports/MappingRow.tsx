import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisclosure } from '../../hooks/Common/useDisclosure';
import AppText from '../Common/AppText';
import ListRow from '../Common/ListRow';
import type { Option } from '../Common/OptionList';
import OptionSheet from '../Common/OptionSheet';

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
  const sheet = useDisclosure();
  const label = options.find((option) => option.value === value)?.label ?? 'Choose';
  const color = value === undefined ? 'warning' : value ? 'accentText' : 'textMuted';
  return (
    <>
      <ListRow
        aria-label={`${title}: ${label}`}
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText
            variant="label"
            weight="medium"
            color={color}
            align="right"
            numberOfLines={2}
            style={styles.value}
          >
            {label}
          </AppText>
        }
        hasChevron
        disabled={isDisabled}
        onPress={sheet.open}
      />
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '42%' } });
