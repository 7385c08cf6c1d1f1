import * as WebBrowser from 'expo-web-browser';

import { APP_URL_PREFIX } from '../config/environment';

export interface AuthBrowser {
  /** Resolves with the address that returned to the app, or null if the user closed the browser. */
  openAuthSession(url: string): Promise<string | null>;
}

export const nativeAuthBrowser: AuthBrowser = {
  async openAuthSession(url) {
    const result = await WebBrowser.openAuthSessionAsync(url, `${APP_URL_PREFIX}auth`);
    return result.type === 'success' ? result.url : null;
  },
};
