import { use } from 'react';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { EventStreamContext } from './useEventStream';
import { getLiveness } from '../../api/generated';

export function useRetryConnection(): ApiMutation {
  const eventStream = use(EventStreamContext);
  return useApiMutation({
    mutationFn: () => getLiveness(),
    onSuccess: () => eventStream?.reconnect(),
  });
}
