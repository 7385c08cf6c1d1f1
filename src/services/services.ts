import type { ComponentType } from 'react';

import { type Connectivity, nativeConnectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import { type FilePicker, nativeFilePicker } from './filePicker';
import { type FileSystem, nativeFileSystem } from './fileSystem';
import NativeDateTimePicker, { type DateTimePickerProps } from './NativeDateTimePicker';
import { nativeShareSheet, type ShareSheet } from './shareSheet';
import { secureTokenStore, type TokenStore } from './tokenStore';

/** What an entry point hands to `App`. */
export interface Services {
  serverUrl: string;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  tokenStore: TokenStore;
}

/** The native adapters that production and development builds share. */
export const deviceServices = {
  connectivity: nativeConnectivity,
  DateTimePicker: NativeDateTimePicker,
  filePicker: nativeFilePicker,
  fileSystem: nativeFileSystem,
  shareSheet: nativeShareSheet,
  tokenStore: secureTokenStore,
} satisfies Partial<Services>;
