import type { ComponentType } from 'react';

import { type AppLinks, nativeAppLinks } from './appLinks';
import { type AuthBrowser, nativeAuthBrowser } from './authBrowser';
import { type Connectivity, nativeConnectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import { type FilePicker, nativeFilePicker } from './filePicker';
import { type FileSystem, nativeFileSystem } from './fileSystem';
import type { MediaTransport } from './huddles/mediaTransport';
import NativeDateTimePicker, { type DateTimePickerProps } from './NativeDateTimePicker';
import type { PushService } from './push';
import { nativeShareSheet, type ShareSheet } from './shareSheet';
import { secureTokenStore, type TokenStore } from './tokenStore';

/** What an entry point hands to `App`. */
export interface Services {
  serverUrl: string;
  appLinks: AppLinks;
  authBrowser: AuthBrowser;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  mediaTransport: MediaTransport;
  /** Null until the operator adds an adapter for a push vendor. */
  push: PushService | null;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}

/** The native adapters that production and development builds share. */
export const deviceServices = {
  appLinks: nativeAppLinks,
  authBrowser: nativeAuthBrowser,
  connectivity: nativeConnectivity,
  DateTimePicker: NativeDateTimePicker,
  filePicker: nativeFilePicker,
  fileSystem: nativeFileSystem,
  shareSheet: nativeShareSheet,
  tokenStore: secureTokenStore,
} satisfies Partial<Services>;
