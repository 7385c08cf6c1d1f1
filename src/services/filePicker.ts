import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '../config/limits';
import type { LocalFile } from '../types/files';
import { UserFacingError } from '../utils/errors';
import { removeFileExtension } from '../utils/files';

/** Each method resolves with no files when the user cancels. */
export interface FilePicker {
  pickPhotos(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile[]>;
  pickDocuments(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
}

export const nativeFilePicker: FilePicker = {
  async pickPhotos({ allowsMultiple }) {
    return convertPhotos(
      await ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: allowsMultiple }),
    );
  },

  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      throw new UserFacingError('Camera access is turned off. Allow it in your phone’s settings.');
    }
    return convertPhotos(await ImagePicker.launchCameraAsync());
  },

  async pickDocuments({ allowsMultiple }) {
    const result = await DocumentPicker.getDocumentAsync({ multiple: allowsMultiple });
    return (result.assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      mime: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: new File(asset.uri).size,
    }));
  },
};

async function convertPhotos(result: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time, since a decoded photo takes tens of megabytes.
  for (const asset of result.assets ?? []) {
    files.push(await convertToJpeg(asset));
  }
  return files;
}

/** The picker keeps HEIC, which many devices cannot show, and may report no name or size. */
async function convertToJpeg(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  const longerEdge = asset.width >= asset.height ? 'width' : 'height';
  if (asset[longerEdge] > MAX_PHOTO_EDGE_PIXELS) {
    context.resize({ [longerEdge]: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();
  return {
    uri,
    name: `${removeFileExtension(asset.fileName ?? 'Photo')}.jpg`,
    mime: 'image/jpeg',
    sizeBytes: new File(uri).size,
  };
}
