import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFilePicker } from './filePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: uri.endsWith('.jpeg') ? 1200 : 0 })),
}));

async function pickPhoto(asset) {
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///original.heic', width: 400, height: 300, ...asset }],
  });
  const [file] = await nativeFilePicker.pickPhotos({ allowsMultiple: false });
  return { file, context };
}

test('a HEIC photo becomes a JPEG with its measured size', async () => {
  const { file } = await pickPhoto({ fileName: 'IMG_0042.HEIC', mimeType: 'image/heic' });

  expect(file).toEqual({
    uri: 'file:///converted.jpeg',
    name: 'IMG_0042.jpg',
    mime: 'image/jpeg',
    sizeBytes: 1200,
  });
});

test('a photo without a name gets one', async () => {
  expect((await pickPhoto({ fileName: null })).file.name).toBe('Photo.jpg');
});

test('a large photo is reduced along its longer edge', async () => {
  const { context } = await pickPhoto({ width: 3000, height: 4000 });

  expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
});
