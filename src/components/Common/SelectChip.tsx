import type { ReactNode } from 'react';

import Chip from './Chip';
import type { Option } from './OptionList';
import OptionSheet from './OptionSheet';
import { useDisclosure } from '../../hooks/Common/useDisclosure';

interface SelectChipProps<Value> {
  /** The sheet's title, which also ends the chip's accessible name. */
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;

  isSelected?: boolean;
}

/** A chip that shows the selected option and opens the others. */
export default function SelectChip<Value>({
  isSelected,
  ...sheetProps
}: SelectChipProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  const option = options.find((candidate) => candidate.value === value);
  const label = option?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${label}, ${title}`}
        leading={option?.leading}
        isSelected={isSelected}
        hasMenu
        onPress={sheet.open}
      />
      <OptionSheet isOpen={sheet.isOpen} onClose={sheet.close} {...sheetProps} />
    </>
  );
}
