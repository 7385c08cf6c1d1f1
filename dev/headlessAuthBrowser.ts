import axios from 'axios';

import type { AuthBrowser } from '../src/services/authBrowser';

/** Consents at the local OpenID provider, for hosts that cannot follow the app's URL scheme. */
export function createHeadlessAuthBrowser(getEmail: () => string | null): AuthBrowser {
  return {
    async openAuthSession(url) {
      const email = getEmail();
      if (email === null) {
        return null;
      }
      const serverUrl = url.slice(0, url.indexOf('/dev/'));
      const query = url.slice(url.indexOf('?'));
      return (
        await axios.get<string>(`${serverUrl}/dev/headless-consent${query}`, { params: { email } })
      ).data;
    },
  };
}
