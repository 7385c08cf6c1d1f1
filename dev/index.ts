import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import App from '../App';
import { setUpBrowserPreview } from './browser/setUpBrowserPreview';
import { FakeMediaTransport } from './fakeMediaTransport';
import { createFakePush } from './fakePush';
import { environment } from '../src/config/environment';
import { deviceServices, type Services } from '../src/services/services';

const expoHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

const services: Services = {
  ...deviceServices,
  serverUrl:
    environment.serverUrl || `http://${expoHost}:${Constants.expoConfig?.extra?.serverPort}`,
  crashReporter: { reportError: console.error },
  mediaTransport: new FakeMediaTransport(),
  push: createFakePush(deviceServices.appLinks),
  ...(Platform.OS === 'web' && setUpBrowserPreview()),
};

registerRootComponent(() => createElement(App, { services }));
