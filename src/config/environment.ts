import Constants from 'expo-constants';

/** The `scheme` in app.config.ts. */
export const APP_URL_PREFIX = 'com.crewlane.app://';

interface BuildSettings {
  serverUrl?: string;
  privacyUrl?: string;
  supportUrl?: string;
  hasCrashlytics?: boolean;
}

const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};

export const environment = {
  appVersion: Constants.expoConfig?.version ?? '',
  serverUrl: buildSettings.serverUrl?.replace(/\/+$/, ''),
  privacyUrl: buildSettings.privacyUrl,
  supportUrl: buildSettings.supportUrl,
  hasCrashlytics: buildSettings.hasCrashlytics ?? false,
};
