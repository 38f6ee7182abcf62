import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { imageService } from './images';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.delete = () => mockDeleteFile(uri);
  },
}));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const CAPTURE_URI = Platform.OS === 'ios' ? '/tmp/ReactNative/1.jpg' : 'file:///cache/1.jpg';
const PHOTO_URI = 'file:///cache/Camera/1.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  captureRef.mockResolvedValue(CAPTURE_URI);
});

test('saves a capture under its unchanged URI, with no album', async () => {
  await imageService.saveToLibrary(await imageService.captureView({ current: {} }));
  expect(Asset.create.mock.calls).toEqual([[CAPTURE_URI]]);
});

test('deletes a capture through the library that made it', async () => {
  await imageService.deleteTemporaryImage(await imageService.captureView({ current: {} }));
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});

test('deletes a photo as a file', async () => {
  await imageService.deleteTemporaryImage(PHOTO_URI);
  expect(mockDeleteFile).toHaveBeenCalledWith(PHOTO_URI);
});

test('deleting a missing file does not reject', async () => {
  mockDeleteFile.mockImplementation(() => {
    throw new Error('File does not exist');
  });
  await expect(imageService.deleteTemporaryImage(PHOTO_URI)).resolves.toBeUndefined();
});
