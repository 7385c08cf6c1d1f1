import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from '../types/files';

export interface ShareSheet {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  shareFile: (file) =>
    Sharing.shareAsync(file.uri, { mimeType: file.mime, dialogTitle: file.name }),
  // expo-sharing shares only local files.
  async shareText(text) {
    await Share.share({ message: text });
  },
};
