import { createContext, use } from 'react';

import type { EventStream } from '../../sync/events/EventStream';

export const EventStreamContext = createContext<EventStream | null>(null);

export function useEventStream(): EventStream {
  const eventStream = use(EventStreamContext);
  if (!eventStream) {
    throw new Error('useEventStream was called outside an open workspace');
  }
  return eventStream;
}
