import type { ReactNode } from 'react';

import BottomSheet from './BottomSheet';
import PromptForm, { type PromptFormProps } from './PromptForm';

interface PromptSheetProps extends PromptFormProps {
  title: string;
}

/** Asks for one text and saves it. It is open for as long as it is mounted. */
export default function PromptSheet({ title, ...formProps }: PromptSheetProps): ReactNode {
  return (
    <BottomSheet isOpen title={title} onClose={formProps.onClose}>
      <PromptForm {...formProps} />
    </BottomSheet>
  );
}
