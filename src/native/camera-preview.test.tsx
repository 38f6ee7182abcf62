import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { CameraPreview } from './camera-preview';
import { imageService } from './images';

const mockTakePicture = jest.fn();

jest.mock('./images', () => ({ imageService: { deleteTemporaryImage: jest.fn() } }));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
}));

const PICTURE = { uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 };
const FOCAL_LENGTH_KEY = Platform.OS === 'ios' ? 'FocalLenIn35mmFilm' : 'FocalLengthIn35mmFilm';

function renderCamera() {
  const ref = createRef();
  render(<CameraPreview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

test('keeps the default frame, which the projection assumes', () => {
  renderCamera();
  const { ratio, pictureSize, zoom, autofocus } = screen.UNSAFE_getByType(CameraView).props;
  expect([ratio, pictureSize, zoom, autofocus]).toEqual(Array(4).fill(undefined));
});

test('takes a photo without EXIF, so that Android rotates the pixels', async () => {
  mockTakePicture.mockResolvedValue(PICTURE);
  expect(await renderCamera().takePhoto()).toEqual(PICTURE);
  expect(mockTakePicture).toHaveBeenCalledWith(expect.objectContaining({ exif: false }));
});

test('rejects a capture that never settles', async () => {
  mockTakePicture.mockReturnValue(new Promise(() => {}));
  const outcome = renderCamera()
    .takePhoto()
    .catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await outcome).toBe('takePictureAsync did not settle within 8000 ms');
});

test('deletes a photo that arrives after the timeout', async () => {
  mockTakePicture.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 9000, PICTURE)));
  renderCamera()
    .takePhoto()
    .catch(() => {});
  await jest.advanceTimersByTimeAsync(9000);
  expect(imageService.deleteTemporaryImage).toHaveBeenCalledWith(PICTURE.uri);
});

test('passes on the rejection of a second concurrent capture', async () => {
  mockTakePicture.mockRejectedValue(new Error('Camera is not ready yet'));
  await expect(renderCamera().takePhoto()).rejects.toThrow('Camera is not ready yet');
});

test("reads the focal length under this platform's EXIF key", async () => {
  mockTakePicture.mockResolvedValue({ ...PICTURE, exif: { [FOCAL_LENGTH_KEY]: 26 } });
  expect(await renderCamera().readFocalLength35Mm()).toBe(26);
});

test.each([undefined, {}, { [FOCAL_LENGTH_KEY]: 0 }])(
  'EXIF %j has no focal length',
  async (exif) => {
    mockTakePicture.mockResolvedValue({ ...PICTURE, exif });
    expect(await renderCamera().readFocalLength35Mm()).toBeNull();
  },
);

test('the calibration photo is silent and is deleted', async () => {
  mockTakePicture.mockResolvedValue(PICTURE);
  await renderCamera().readFocalLength35Mm();
  expect(mockTakePicture).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
  expect(imageService.deleteTemporaryImage).toHaveBeenCalledWith(PICTURE.uri);
});
