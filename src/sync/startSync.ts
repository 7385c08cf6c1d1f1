import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { handleAccessLoss, watchForAccessLoss } from './accessLoss';
import { connectPush, listenForAppLinks } from './launchRequests';
import { configureApiClient } from '../api/client';
import { showToast } from '../services/feedback';
import type { Services } from '../services/services';
import {
  setDeviceConnected,
  setServerReachable,
  useConnectionStore,
} from '../stores/connectionStore';
import { loadOutbox } from '../stores/outboxStore';
import { useSessionStore } from '../stores/sessionStore';
import { formatCount } from '../utils/text';
import { OutboxSender } from './outbox/OutboxSender';
import { persistSession, restoreSession } from './sessionPersistence';

/** Loads the stored state and starts the work that spans workspaces. Resolves with its stop. */
export async function startSync(services: Services): Promise<() => void> {
  configureApiClient({
    serverUrl: services.serverUrl,
    getCredentials: useSessionStore.getState,
    isDeviceConnected: () => useConnectionStore.getState().isDeviceConnected,
    onReachabilityChange: setServerReachable,
    onRefusal: (error, credentials) => handleAccessLoss(error.code, credentials),
  });
  await loadStoredState(services);
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    services.connectivity.addListener(setDeviceConnected),
    persistSession(services),
    watchForAccessLoss(services),
    new OutboxSender(services).start(),
    listenForAppLinks(services),
    ...(services.push ? [connectPush(services.push)] : []),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

async function loadStoredState(services: Services): Promise<void> {
  try {
    const [damagedCount] = await Promise.all([loadOutbox(), restoreSession(services)]);
    if (damagedCount > 0) {
      const changes = formatCount(damagedCount, 'unsent change');
      showToast('error', `${changes} couldn’t be read from this phone’s storage.`);
    }
  } catch (error) {
    services.crashReporter.reportError(error);
    showToast('error', 'Saved data couldn’t be read from this phone’s storage.');
  }
}
