import { useCallback } from 'react';

import { useServices } from './useServices';
import { getErrorMessage } from '../../api/errors';
import { showToast } from '../../services/feedback';
import { CancelledError, UserFacingError } from '../../utils/errors';

/** Returns a function that tells the user of a failure, and reports an unexpected one. */
export function useShowError(): (error: unknown) => void {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (error instanceof CancelledError) {
        return;
      }
      if (!(error instanceof UserFacingError)) {
        crashReporter.reportError(error);
      }
      showToast('error', getErrorMessage(error));
    },
    [crashReporter],
  );
}
