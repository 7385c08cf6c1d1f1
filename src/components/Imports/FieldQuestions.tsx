import type { ReactNode } from 'react';

import MappingRow from './MappingRow';
import type { ImportFieldResponse, ImportResponse } from '../../api/generated';
import type { ImportFlow } from '../../hooks/Imports/useImport';
import RowGroup from '../Common/RowGroup';

interface FieldQuestionsProps {
  job: ImportResponse;
  field: ImportFieldResponse;
  flow: ImportFlow;
}

/** What only the user can tell about a field's column: its format, and its unknown values. */
export default function FieldQuestions({ job, field, flow }: FieldQuestionsProps): ReactNode {
  const { name, formatQuestion, fallbackLabel } = field;
  const mappedValues = job.valueMapping[name];
  const fallbackOptions = fallbackLabel ? [{ value: '', label: fallbackLabel }] : [];
  return (
    <>
      {formatQuestion && (
        <RowGroup title={`How should “${job.columnMapping[name]}” be read?`}>
          <MappingRow
            title={formatQuestion.example}
            options={formatQuestion.options}
            value={job.columnFormats[name]}
            isDisabled={flow.isSaving}
            onChange={(columnFormat) =>
              flow.changeSettings({ columnFormats: { ...job.columnFormats, [name]: columnFormat } })
            }
          />
        </RowGroup>
      )}
      {field.unknownValues.length > 0 && (
        <RowGroup title={`Unknown values in “${job.columnMapping[name] ?? field.label}”`}>
          {field.unknownValues.map((text) => (
            <MappingRow
              key={text}
              title={text}
              options={[...fallbackOptions, ...field.options]}
              value={mappedValues?.[text] ?? fallbackOptions[0]?.value}
              isDisabled={flow.isSaving}
              onChange={(value) =>
                flow.changeSettings({
                  valueMapping: { ...job.valueMapping, [name]: { ...mappedValues, [text]: value } },
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
