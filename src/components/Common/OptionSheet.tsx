import type { ReactNode } from 'react';

import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import Icon from './Icon';
import ListRow from './ListRow';
import OptionList, { MIN_SEARCHABLE_OPTION_COUNT, type Option } from './OptionList';
import { playHaptic } from '../../services/feedback';

interface OptionSheetProps<Value> extends BottomSheetProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
}

/** Chooses one option. `children` are extra rows under the list, such as "New project". */
export default function OptionSheet<Value>({
  options,
  value,
  onChange,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet {...sheetProps} isTall={isSearchable}>
      <OptionList
        options={options}
        isSearchable={isSearchable}
        renderOption={(option) => (
          <ListRow
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => handleSelect(option.value)}
          />
        )}
      />
      {children}
    </BottomSheet>
  );
}
