import type { ReactNode } from 'react';

import MappingRow from './MappingRow';
import type { CodePageQuestion as Question } from '../../api/generated';
import type { ImportFlow } from '../../hooks/Imports/useImport';
import RowGroup from '../Common/RowGroup';

interface CodePageQuestionProps {
  question: Question;
  flow: ImportFlow;
}

/** Offers one cell of the file as each code page decodes it. */
export default function CodePageQuestion({
  question: { options },
  flow,
}: CodePageQuestionProps): ReactNode {
  const selectedOption = options.find(({ value }) => value === flow.job?.codePage);
  return (
    <RowGroup
      title="Which spelling is right?"
      footnote="This file doesn’t say which alphabet it uses."
    >
      <MappingRow
        title="Alphabet"
        subtitle={selectedOption?.label}
        options={options.map(({ value, label, example }) => ({
          value,
          label: example,
          description: label,
        }))}
        value={selectedOption?.value}
        isDisabled={flow.isSaving}
        onChange={(codePage) => flow.changeSettings({ codePage })}
      />
    </RowGroup>
  );
}
