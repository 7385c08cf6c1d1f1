// Replaces the modules whose native half does not exist in Node.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return function DateTimePicker(props) {
    return <View testID="date-time-picker" {...props} />;
  };
});

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => {
  const { View } = jest.requireActual('react-native');
  return function Icon({ name }) {
    return <View testID={`icon-${name}`} />;
  };
});

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { HEX: 'hex', BASE64: 'base64' },
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text) => void (content = text),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'USD',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }]),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// The real drawer reveals its content from the UI thread.
jest.mock('react-native-drawer-layout', () => ({
  Drawer: ({ children, renderDrawerContent }) => (
    <>
      {children}
      {renderDrawerContent()}
    </>
  ),
}));
