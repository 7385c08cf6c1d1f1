import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';

import { type ApiMutationOptions, useApiMutation } from './useApiMutation';
import { useShowError } from './useShowError';
import { ApiError } from '../../api/errors';
import { playHaptic } from '../../services/feedback';
import { getValidationMessage } from '../../utils/validationMessages';

z.config({ customError: getValidationMessage });

export interface FormStatus {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
}

export type ApiForm<Input extends FieldValues, Output = Input> = FormStatus &
  UseFormReturn<Input, unknown, Output>;

/** The form of a zod schema. */
export type SchemaForm<Schema extends z.ZodType<unknown, FieldValues>> = ApiForm<
  z.input<Schema>,
  z.output<Schema>
>;

interface ApiFormOptions<Input extends FieldValues, Output, Result> extends ApiMutationOptions<
  Output,
  Result
> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Runs after `onSuccess` if the form is still on screen. Navigate from here. */
  onSaved?: (result: Result) => void;
}

/** A form that validates with `schema`, submits once, and shows the server's field errors. */
export function useApiForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  onSaved,
  onError,
  ...mutationOptions
}: ApiFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const showError = useShowError();
  const isSubmissionOpen = useRef(false);

  function handleError(error: Error): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
      ([path]) => form.getValues(path as Path<Input>) !== undefined,
    );
    if (fieldErrors.length === 0) {
      (onError ?? showError)(error);
      return;
    }
    playHaptic('error');
    fieldErrors.forEach(([path, message], index) =>
      form.setError(path as Path<Input>, { message }, { shouldFocus: index === 0 }),
    );
  }

  const mutation = useApiMutation({ ...mutationOptions, onError: handleError });

  async function sendValues(values: Output): Promise<void> {
    await mutation.mutateAsync(values, { onSuccess: (result) => onSaved?.(result) }).then(
      () => form.reset(form.getValues(), { keepValues: true }),
      // `handleError` has shown the failure.
      () => undefined,
    );
  }

  async function submitForm(): Promise<void> {
    // A second tap can arrive before `isSubmitting` has disabled the button.
    if (isSubmissionOpen.current) {
      return;
    }
    isSubmissionOpen.current = true;
    try {
      await form.handleSubmit(sendValues, () => playHaptic('error'))();
    } finally {
      isSubmissionOpen.current = false;
    }
  }

  const { isDirty, isSubmitting } = form.formState;
  return { ...form, submitForm, isSubmitting, hasUnsavedChanges: isDirty && !isSubmitting };
}
