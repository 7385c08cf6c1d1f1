import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseStoredJson } from '../services/jsonStorage';
import type { Services } from '../services/services';
import { type SessionState, SIGNED_OUT_STATE, useSessionStore } from '../stores/sessionStore';

const SESSION_KEY = 'session';

export async function restoreSession({ tokenStore }: Services): Promise<void> {
  const [token, storedText] = await Promise.all([
    tokenStore.loadToken(),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  const storedState = parseStoredJson<Omit<SessionState, 'token'>>(storedText);
  if (token && storedState?.user) {
    useSessionStore.setState({ ...storedState, token });
    return;
  }
  useSessionStore.setState(SIGNED_OUT_STATE);
  // The iOS keychain survives a reinstall. The stored state does not, so it marks the install.
  await tokenStore.deleteToken();
}

/** Stores each change of the session. Returns a function that stops doing so. */
export function persistSession({ tokenStore, crashReporter }: Services): () => void {
  return useSessionStore.subscribe(({ token, ...storedState }, previousState) => {
    if (token !== previousState.token) {
      const tokenWrite = token ? tokenStore.saveToken(token) : tokenStore.deleteToken();
      tokenWrite.catch(crashReporter.reportError);
    }
    AsyncStorage.setItem(SESSION_KEY, JSON.stringify(storedState)).catch(crashReporter.reportError);
  });
}
