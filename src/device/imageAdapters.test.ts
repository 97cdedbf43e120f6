import { ImageManipulator } from 'expo-image-manipulator';
import * as NativePicker from 'expo-image-picker';
import { deviceImageCompressor } from './deviceImageCompressor';
import { deviceImagePicker } from './deviceImagePicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

describe('deviceImageCompressor', () => {
  function mockSourceImage(width, height) {
    const sourceImage = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: 'full.jpg' })),
    };
    const resizedImage = {
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: 'resized.jpg' })),
    };
    const context = {
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: jest.fn().mockResolvedValueOnce(sourceImage).mockResolvedValueOnce(resizedImage),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, sourceImage, resizedImage };
  }

  function compressImage() {
    return deviceImageCompressor.compressImage('source.png', {
      maxLongEdgePx: 1600,
      jpegQuality: 0.8,
    });
  }

  test.each([
    [4000, 3000, { width: 1600, height: 1200 }],
    [3000, 4000, { width: 1200, height: 1600 }],
    [8000, 1, { width: 1600, height: 1 }],
  ])('resizes %i by %i pixels to %j', async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);

    expect(await compressImage()).toBe('resized.jpg');
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  test('does not enlarge a small image', async () => {
    const { context } = mockSourceImage(800, 600);

    await compressImage();

    expect(context.resize).not.toHaveBeenCalled();
  });

  test('saves a JPEG of the given quality', async () => {
    const { sourceImage } = mockSourceImage(1600, 900);

    await compressImage();

    expect(sourceImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test.each(['context', 'sourceImage', 'resizedImage'])(
    'releases %s when saving fails',
    async (name) => {
      const nativeObjects = mockSourceImage(4000, 3000);
      nativeObjects.resizedImage.saveAsync.mockRejectedValue(new Error('ENOSPC'));

      await expect(compressImage()).rejects.toThrow('ENOSPC');
      expect(nativeObjects[name].release).toHaveBeenCalledTimes(1);
    },
  );
});

describe('deviceImagePicker', () => {
  const PICKED_RESULT = { canceled: false, assets: [{ uri: 'photo.jpg' }] };

  beforeEach(() => NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

  describe.each([
    ['pickFromGallery', NativePicker.launchImageLibraryAsync],
    ['takePhoto', NativePicker.launchCameraAsync],
  ])('%s', (method, launchPicker) => {
    test('returns a full-quality image', async () => {
      launchPicker.mockResolvedValue(PICKED_RESULT);

      expect(await deviceImagePicker[method]()).toEqual({ status: 'picked', uri: 'photo.jpg' });
      expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1 });
    });

    test('reports a cancellation', async () => {
      launchPicker.mockResolvedValue({ canceled: true, assets: null });

      expect(await deviceImagePicker[method]()).toEqual({ status: 'cancelled' });
    });

    test('rethrows a native failure', async () => {
      launchPicker.mockRejectedValue(new Error('no activity'));

      await expect(deviceImagePicker[method]()).rejects.toThrow('no activity');
    });
  });

  test('takePhoto reports a denied camera permission', async () => {
    NativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceImagePicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('takePhoto reports a denied storage permission', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    NativePicker.launchCameraAsync.mockRejectedValue(error);

    expect(await deviceImagePicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test.each([
    [PICKED_RESULT, 'photo.jpg'],
    [null, null],
  ])('getPendingImageUri maps %j to %s', async (result, expectedUri) => {
    NativePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await deviceImagePicker.getPendingImageUri()).toBe(expectedUri);
  });

  test('getPendingImageUri rejects for an error result', async () => {
    NativePicker.getPendingResultAsync.mockResolvedValue({
      code: 'ERR_READ',
      message: 'unreadable',
    });

    await expect(deviceImagePicker.getPendingImageUri()).rejects.toThrow('ERR_READ');
  });
});
