import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { check, PERMISSIONS, RESULTS } from 'react-native-permissions';
import type { ImageService, LocalImage } from '../platformServices';

const JPEG_QUALITY = 85;

/**
 * Both systems' pickers return only the chosen photos, so the app never requests the whole
 * library. iOS can still block photo access, for example by a device restriction.
 */
async function isPhotoAccessBlocked(): Promise<boolean> {
  if (Platform.OS !== 'ios') return false;
  const status = await check(PERMISSIONS.IOS.PHOTO_LIBRARY);
  // `DENIED` means not yet requested; `UNAVAILABLE` means restricted.
  return status === RESULTS.BLOCKED || status === RESULTS.UNAVAILABLE;
}

function parseAsset({ uri, width = 0, height = 0 }: Asset): LocalImage {
  // The picker reports an undecodable file, or a failed iCloud download, as an image without a size.
  if (!uri || width <= 0 || height <= 0) throw new Error('that image could not be read.');
  return { uri, width, height };
}

export const nativeImages: ImageService = {
  async pickImages(maxImageCount) {
    if (await isPhotoAccessBlocked()) return { status: 'denied' };

    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxImageCount,
      // Converts HEIC photos to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) return { status: 'cancelled' };
    if (response.errorCode === 'permission') return { status: 'denied' };
    if (!response.assets) throw new Error(response.errorMessage ?? 'the photo picker failed.');
    return { status: 'picked', images: response.assets.map(parseAsset) };
  },

  /** The resizer applies the EXIF orientation, and its patch fills transparency with white. */
  async encodeJpeg(image, maxLongSide) {
    const rotationDegrees = 0;
    const outputDirectory = null; // The app's cache directory.
    const shouldKeepMetadata = false;
    const { uri, width, height, size } = await ImageResizer.createResizedImage(
      image.uri,
      maxLongSide,
      maxLongSide,
      'JPEG',
      JPEG_QUALITY,
      rotationDegrees,
      outputDirectory,
      shouldKeepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height, byteCount: size };
  },

  async readImageBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },
};
