import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, renderAsync, screen } from '@testing-library/react-native';

import { InMemoryFileSystem } from './InMemoryFileSystem';
import { NetworkProxy } from './NetworkProxy';
import './setUpAppTests';
import App from '../../App';
import { FakeMediaTransport } from '../../dev/fakeMediaTransport';
import { createFakePush } from '../../dev/fakePush';
import { createHeadlessAuthBrowser } from '../../dev/headlessAuthBrowser';
import { deviceServices } from '../../src/services/services';

/** The whole app, with a device and a network that the test controls. */
class TestPhone {
  readonly network = new NetworkProxy();
  readonly fileSystem = new InMemoryFileSystem();
  readonly sharedFiles = [];
  readonly sharedTexts = [];
  readonly reportedErrors = [];
  /** The account that the user picks at Google or Apple. Null closes the browser. */
  providerEmail = null;
  private readonly linkListeners = new Set<(url: string) => void>();
  private pickedFiles = [];
  private isConnected = true;
  private connectivityListener = null;

  constructor(private readonly serviceOverrides) {}

  async startApp(launchUrl?) {
    const pickFiles = async () => this.pickedFiles.splice(0);
    const appLinks = {
      addListener: (listener) => {
        if (launchUrl) {
          listener(launchUrl);
        }
        this.linkListeners.add(listener);
        return () => this.linkListeners.delete(listener);
      },
    };
    const services = {
      ...deviceServices,
      appLinks,
      authBrowser: createHeadlessAuthBrowser(() => this.providerEmail),
      mediaTransport: new FakeMediaTransport(),
      push: createFakePush(appLinks),
      serverUrl: this.network.url,
      fileSystem: this.fileSystem,
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
      filePicker: { pickPhotos: pickFiles, takePhoto: pickFiles, pickDocuments: pickFiles },
      shareSheet: {
        shareFile: async (file) => void this.sharedFiles.push(file),
        shareText: async (text) => void this.sharedTexts.push(text),
      },
      connectivity: {
        addListener: (listener) => {
          this.connectivityListener = listener;
          listener(this.isConnected);
          return () => (this.connectivityListener = null);
        },
      },
      ...this.serviceOverrides,
    };
    await renderAsync(<App services={services} />);
  }

  /** Closes the app. Its storage stays. */
  async stopApp() {
    await screen.unmountAsync();
  }

  async restartApp() {
    await this.stopApp();
    await this.startApp();
  }

  openLink(url) {
    this.linkListeners.forEach((listener) => listener(url));
  }

  setAirplaneMode(isEnabled) {
    this.isConnected = !isEnabled;
    this.network.setReachable(!isEnabled);
    this.connectivityListener?.(!isEnabled);
  }

  /** Adds a file to what the next picker returns. */
  stagePickedFile(name, content, mime?) {
    const file = this.fileSystem.createFile(name, content, mime);
    this.pickedFiles.push(file);
    return file;
  }
}

let currentPhone: TestPhone | undefined;

/** Starts the app signed out, or as `user` in their workspace if they have one. */
export async function launchApp(user?, serviceOverrides = {}) {
  if (user) {
    const { token, user: account } = user.session;
    const { items: workspaces } = await user.callApi('GET', '/workspaces');
    const session = { user: account, workspaces, workspaceId: user.workspace?.id ?? null };
    await deviceServices.tokenStore.saveToken(token);
    await AsyncStorage.setItem('session', JSON.stringify(session));
  }
  currentPhone = new TestPhone(serviceOverrides);
  await currentPhone.network.start();
  await currentPhone.startApp();
  return currentPhone;
}

/** Runs after each test, and fails it if the app reported a crash. */
async function shutDownPhone() {
  const phone = currentPhone;
  currentPhone = undefined;
  await cleanupAsync();
  phone?.network.stop();
  await AsyncStorage.clear();
  expect(phone?.reportedErrors ?? []).toEqual([]);
}

afterEach(shutDownPhone);
