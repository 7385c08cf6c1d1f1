import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useShowError } from './useShowError';
import type { EventType } from '../../api/generated';
import { showToast } from '../../services/feedback';
import { refreshQueries } from '../../sync/queryClient';

export type ApiMutation<Variables = void, Result = unknown> = UseMutationResult<
  Result,
  Error,
  Variables
>;

export interface ApiMutationOptions<Variables, Result> {
  mutationFn: (variables: Variables) => Promise<Result>;
  /** The events that the write causes. Their queries refresh without waiting for the stream. */
  changes?: readonly EventType[];
  successMessage?: string;
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Replaces the error toast. */
  onError?: (error: Error) => void;
}

/** A write that needs a connection: offline, it fails at once with "You’re offline". */
export function useApiMutation<Variables = void, Result = unknown>({
  mutationFn,
  changes = [],
  successMessage,
  onSuccess,
  onError,
}: ApiMutationOptions<Variables, Result>): ApiMutation<Variables, Result> {
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation({
    // A generated function would read the library's second argument as request options.
    mutationFn: (variables) => mutationFn(variables),
    onSuccess(result, variables) {
      if (successMessage) {
        showToast('success', successMessage);
      }
      onSuccess?.(result, variables);
      void refreshQueries(
        queryClient,
        changes.map((type) => ({ type })),
      );
    },
    onError: onError ?? showError,
  });
}
