import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { environment } from './src/config/environment';
import { createCrashReporter } from './src/services/crashReporter';
import { webRtcTransport } from './src/services/huddles/webRtcTransport';
import { deviceServices, type Services } from './src/services/services';

if (!environment.serverUrl) {
  throw new Error('PUBLIC_URL was not set when the app was built');
}

const services: Services = {
  ...deviceServices,
  serverUrl: environment.serverUrl,
  crashReporter: createCrashReporter(environment.hasCrashlytics),
  mediaTransport: webRtcTransport,
  push: null,
};

registerRootComponent(() => createElement(App, { services }));
