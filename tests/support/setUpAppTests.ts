import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import WebSocket from 'ws';

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    // Jest removes the test's globals before the closing handshake ends, which leaves its timer.
    super(url, { closeTimeout: 100 });
  }
};

// The preset's window has fontScale=2.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// React's development build captures a stack for each element, and reads the clock for each
// component. Jest's 100 frames, and the preset's mock that records every call, make both costly.
Error.stackTraceLimit = 10;
performance.now = Date.now;

configure({ asyncUtilTimeout: 20_000 });

// A query's garbage collection timer must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  // A real server updates the app at any time, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
