import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'com.crewlane.app';
const BACKGROUND_COLOR = '#05222F';
const CAMERA_REASON = 'Crewlane uses the camera for video in huddles and for photos you attach.';
const MICROPHONE_REASON = 'Crewlane uses the microphone so teammates can hear you in huddles.';

const firebaseDirectory = process.env.FIREBASE_CONFIG_DIRECTORY || undefined;
const crashlyticsPlugins: ExpoConfig['plugins'] = firebaseDirectory
  ? [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ]
  : [];
const mediaReasons = { cameraPermission: CAMERA_REASON, microphonePermission: MICROPHONE_REASON };

const config: ExpoConfig = {
  name: 'Crewlane',
  slug: 'crewlane',
  version: '1.0.0',
  scheme: BUNDLE_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    googleServicesFile: firebaseDirectory && `${firebaseDirectory}/GoogleService-Info.plist`,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Crewlane connects huddles directly to teammates on the same network.',
    },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: firebaseDirectory && `${firebaseDirectory}/google-services.json`,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // A backup would copy cached workspace data to the user's cloud account.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      { ...mediaReasons, photosPermission: 'Crewlane uses the photos you choose to share.' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['@config-plugins/react-native-webrtc', mediaReasons],
    './plugins/withBackgroundCalls',
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-web-browser',
    ...crashlyticsPlugins,
  ],
  extra: {
    serverUrl: process.env.PUBLIC_URL,
    privacyUrl: process.env.PRIVACY_URL,
    supportUrl: process.env.SUPPORT_URL,
    hasCrashlytics: Boolean(firebaseDirectory),
  },
};

export default config;
