import type { ReactNode } from 'react';

import CodePageQuestion from './CodePageQuestion';
import FieldQuestions from './FieldQuestions';
import ImportSummary from './ImportSummary';
import MappingRow from './MappingRow';
import RowErrorList from './RowErrorList';
import type { ImportResponse } from '../../api/generated';
import type { ImportFlow } from '../../hooks/Imports/useImport';
import { buildColumnChange } from '../../utils/spreadsheets';
import Banner from '../Common/Banner';
import type { Option } from '../Common/OptionList';
import PropertyRow from '../Common/PropertyRow';
import RowGroup from '../Common/RowGroup';
import ScrollContent from '../Common/ScrollContent';

interface ImportReviewStepProps {
  job: ImportResponse;
  flow: ImportFlow;
}

export default function ImportReviewStep({ job, flow }: ImportReviewStepProps): ReactNode {
  const columnOptions: Option<string | null>[] = [
    { value: null, label: 'Not imported' },
    ...job.columns.map(({ name, example }) => ({ value: name, label: name, description: example })),
  ];
  const unusedNames = job.columns
    .filter(({ name, example }) => example && !Object.values(job.columnMapping).includes(name))
    .map(({ name }) => name);
  return (
    <ScrollContent>
      {job.failureMessage && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="Nothing was imported"
          message={job.failureMessage}
          isInset
        />
      )}
      <ImportSummary job={job} onChangeFile={flow.isSaving ? undefined : flow.discardFile} />
      {job.codePageQuestion && <CodePageQuestion question={job.codePageQuestion} flow={flow} />}
      {job.fields.map((field) => (
        <FieldQuestions key={field.name} job={job} field={field} flow={flow} />
      ))}
      {job.blockingMessage === null && <RowErrorList job={job} title="Rows that will be skipped" />}
      <RowGroup
        title="Columns"
        footnote={unusedNames.length > 0 ? `Not imported: ${unusedNames.join(', ')}.` : undefined}
      >
        {job.fields.map(({ name, label, isMissing }) => {
          const columnName = job.columnMapping[name] ?? null;
          return (
            <MappingRow
              key={name}
              title={label}
              subtitle={
                isMissing
                  ? 'Required'
                  : columnOptions.find(({ value }) => value === columnName)?.description
              }
              options={columnOptions}
              value={isMissing ? undefined : columnName}
              isDisabled={flow.isSaving}
              onChange={(value) => flow.changeSettings(buildColumnChange(job, name, value))}
            />
          );
        })}
      </RowGroup>
      {job.sampleRows.map(({ rowNumber, cells }) => (
        <RowGroup key={rowNumber} title={`Preview of row ${rowNumber}`}>
          {cells.map((cell) => (
            <PropertyRow key={cell.label} {...cell} />
          ))}
        </RowGroup>
      ))}
    </ScrollContent>
  );
}
