import { createHeadlessAuthBrowser } from '../headlessAuthBrowser';
import { auditControls } from './auditControls';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserFilePicker, browserFileSystem } from './browserFiles';
import { emulateFontScale } from './emulateFontScale';
import { copyText } from '../../src/services/feedback';
import type { Services } from '../../src/services/services';
import { FakeMediaTransport } from '../fakeMediaTransport';

const TOKEN_KEY = 'token';

// Makes inputs behave as on a phone: no focus ring, and a multiline input grows with its text.
const PREVIEW_CSS = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  * { scrollbar-width: none }
`;

/**
 * Returns the stand-ins that a browser needs. `?server=` names another API, `?fontScale=2` doubles
 * the text size, and `?deny=camera` or `?deny=microphone` refuses that permission to huddles.
 */
export function setUpBrowserPreview(): Partial<Services> {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
  const parameters = new URLSearchParams(location.search);
  const serverUrl = parameters.get('server');
  emulateFontScale(Number(parameters.get('fontScale') ?? 1));
  // The screenshot script calls this.
  Object.assign(window, { auditControls });
  return {
    ...(serverUrl && { serverUrl }),
    authBrowser: createHeadlessAuthBrowser(() => prompt('Sign in as', 'robin@halden.example')),
    DateTimePicker: BrowserDateTimePicker,
    filePicker: browserFilePicker,
    fileSystem: browserFileSystem,
    mediaTransport: new FakeMediaTransport({
      hasMicrophone: !parameters.has('deny', 'microphone'),
      hasCamera: !parameters.has('deny', 'camera'),
    }),
    connectivity: {
      addListener(listener) {
        const controller = new AbortController();
        for (const type of ['online', 'offline']) {
          addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
        }
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
    shareSheet: {
      shareFile: async ({ uri, name }) =>
        Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
      shareText: (text) => copyText(text, 'Copied'),
    },
    tokenStore: {
      loadToken: async () => localStorage.getItem(TOKEN_KEY),
      saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
