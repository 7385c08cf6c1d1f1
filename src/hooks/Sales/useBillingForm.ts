import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { customerChoiceSchema } from './useCustomers';
import type { EventType } from '../../api/generated';
import { createInvoiceBody, createInvoiceBodyLinesMax } from '../../api/generated/requestSchemas';
import { linePricingSchema } from '../../utils/lineInputs';
import { type ApiForm, type SchemaForm, useApiForm } from '../Common/useApiForm';

const { lines, terms } = createInvoiceBody.shape;

/** The fields that quotations and invoices share. */
export const billingSchema = customerChoiceSchema.extend({
  lines: z
    .array(
      linePricingSchema.extend({
        itemId: z.string().nullable(),
        description: lines.element.shape.description,
      }),
    )
    .min(1, 'Add at least one line item.')
    .max(createInvoiceBodyLinesMax),
  terms,
});

export type BillingValues = z.input<typeof billingSchema>;

/** `submitForm` saves the draft and then sends or issues it. */
export type BillingForm<Schema extends z.ZodType<unknown, FieldValues>> = SchemaForm<Schema> &
  DraftActions;

export interface DraftActions {
  saveDraft: () => Promise<void>;
}

interface BillingFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The record that is being edited. */
  recordId: string | undefined;
  changes: readonly EventType[];
  saveRecord: (values: Output, recordId: string | undefined) => Promise<Result>;
  finalizeRecord: (recordId: string) => Promise<Result>;
  onSaved: (record: Result) => void;
}

export function useBillingForm<Input extends FieldValues, Output, Result extends { id: string }>({
  recordId,
  saveRecord,
  finalizeRecord,
  ...formOptions
}: BillingFormOptions<Input, Output, Result>): ApiForm<Input, Output> & DraftActions {
  // If the second step fails or its response is lost, the next attempt starts from the saved draft.
  const [lastSave, setLastSave] = useState<{ draft: Result; valuesJson: string }>();
  const isDraftOnly = useRef(false);
  const form = useApiForm<Input, Output, Result>({
    ...formOptions,
    async mutationFn(values) {
      const valuesJson = JSON.stringify(values);
      const draft =
        lastSave?.valuesJson === valuesJson
          ? lastSave.draft
          : await saveRecord(values, lastSave?.draft.id ?? recordId);
      setLastSave({ draft, valuesJson });
      return isDraftOnly.current ? draft : finalizeRecord(draft.id);
    },
  });

  function submitAs(mode: 'draft' | 'final'): Promise<void> {
    isDraftOnly.current = mode === 'draft';
    return form.submitForm();
  }

  return { ...form, submitForm: () => submitAs('final'), saveDraft: () => submitAs('draft') };
}
