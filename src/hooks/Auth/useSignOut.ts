import { useShallow } from 'zustand/react/shallow';

import { signOut as revokeSession } from '../../api/generated';
import { deleteDrafts } from '../../services/draftStorage';
import { useOutboxStore } from '../../stores/outboxStore';
import { endSession } from '../../stores/sessionStore';
import { discardEntry } from '../../sync/outbox/discardEntry';
import { useServices } from '../Common/useServices';
import { useCurrentUser } from '../Common/useSession';

export function useSignOut(): { unsentCount: number; signOut: () => void } {
  const services = useServices();
  const userId = useCurrentUser().id;
  const unsentEntries = useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.userId === userId)),
  );

  function signOut(): void {
    // Offline, the stored session stays until it expires, but its token is gone from the phone.
    revokeSession().catch(() => undefined);
    endSession();
    deleteDrafts(userId).catch(services.crashReporter.reportError);
    for (const entry of unsentEntries) {
      discardEntry(entry, services).catch(services.crashReporter.reportError);
    }
  }

  return { unsentCount: unsentEntries.length, signOut };
}
