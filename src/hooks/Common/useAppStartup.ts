import { useEffect, useState } from 'react';

import type { Services } from '../../services/services';
import { startSync } from '../../sync/startSync';

/** Returns true once the stored session and outbox are loaded. */
export function useAppStartup(services: Services): boolean {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const startup = startSync(services);
    void startup.then(() => setIsStarted(true));
    return () => void startup.then((stopSync) => stopSync());
  }, [services]);
  return isStarted;
}
