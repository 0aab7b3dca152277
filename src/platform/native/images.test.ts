import { NativeModules, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { check } from 'react-native-permissions';
import { nativeImages } from './images';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
// The resizer's JavaScript runs unmocked, since it reorders its positional arguments.
jest.mock('@bam.tech/react-native-image-resizer', () => {
  jest.requireActual('react-native').NativeModules.ImageResizer = { createResizedImage: jest.fn() };
  return jest.requireActual('@bam.tech/react-native-image-resizer');
});

const PHOTO = { uri: 'file:///cache/photo.jpg', width: 4000, height: 3000 };

beforeEach(() => {
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [PHOTO] });
});

test('picks photos although library access was never requested', async () => {
  expect(await nativeImages.pickImages(3)).toEqual({ status: 'picked', images: [PHOTO] });
});

test('limits the selection to the given number of photos', async () => {
  await nativeImages.pickImages(3);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'photo', selectionLimit: 3 }),
  );
});

test.each(['blocked', 'unavailable'] as const)(
  'reports %s photo access as denied, on iOS only',
  async permissionStatus => {
    jest.mocked(check).mockResolvedValue(permissionStatus);

    const { status } = await nativeImages.pickImages(1);

    expect(status).toBe(Platform.select({ ios: 'denied', android: 'picked' }));
  },
);

test.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' as const }],
])('reports a %s picker', async (expectedStatus, response) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await nativeImages.pickImages(1)).toEqual({ status: expectedStatus });
});

test("rejects with the picker's error", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(nativeImages.pickImages(1)).rejects.toThrow('Unsupported file type');
});

test('rejects an image that the picker could not decode', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...PHOTO, width: 0 }] });

  await expect(nativeImages.pickImages(1)).rejects.toThrow('could not be read');
});

describe('encodeJpeg', () => {
  const createResizedImage = NativeModules.ImageResizer.createResizedImage;
  const resizedImage = { uri: 'file:///cache/resized.jpg', width: 2048, height: 1536 };

  beforeEach(() => createResizedImage.mockResolvedValue({ ...resizedImage, size: 500_000 }));

  test('requests a JPEG that is only scaled down and has no metadata', async () => {
    await nativeImages.encodeJpeg(PHOTO, 2048);

    const [, width, height, format, , mode, onlyScaleDown, , , keepMeta] =
      createResizedImage.mock.lastCall;
    expect({ width, height, format, mode, onlyScaleDown, keepMeta }).toEqual({
      width: 2048,
      height: 2048,
      format: 'JPEG',
      mode: 'contain',
      onlyScaleDown: true,
      keepMeta: false,
    });
  });

  test('returns the encoded file with its size', async () => {
    const image = await nativeImages.encodeJpeg(PHOTO, 2048);

    expect(image).toEqual({ ...resizedImage, byteCount: 500_000 });
  });
});
