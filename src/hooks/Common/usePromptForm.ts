import { z } from 'zod';

import { type ApiForm, useApiForm } from './useApiForm';
import type { ApiMutationOptions } from './useApiMutation';
import { ApiError } from '../../api/errors';

/** How the one text of a prompt is checked and saved. */
export interface PromptSubmission extends Pick<
  ApiMutationOptions<string, unknown>,
  'mutationFn' | 'changes' | 'successMessage'
> {
  schema: z.ZodType<string, string>;
}

export function usePromptForm(
  { schema, mutationFn, ...options }: PromptSubmission,
  initialText: string,
  onSaved: () => void,
): ApiForm<{ text: string }> {
  return useApiForm({
    ...options,
    schema: z.object({ text: schema }),
    defaultValues: { text: initialText },
    mutationFn: ({ text }) => mutationFn(text).catch(throwAsFieldError),
    onSaved,
  });
}

/** A prompt has one field, so every refusal belongs beside it. */
function throwAsFieldError(error: unknown): never {
  throw error instanceof ApiError
    ? new ApiError(error.status, error.code, error.message, { text: error.message })
    : error;
}
