import type { ImagePickResult, ImageService } from '../../src/platform/platformServices';

export interface FakeImages extends ImageService {
  nextPickResult: ImagePickResult;
  /** The size of every image that `encodeJpeg` returns. */
  encodedByteCount: number;
  /** The contents of the encoded images, by URI. */
  readonly files: Map<string, Uint8Array>;
}

/** Scales dimensions as a resizer does, but holds no pixels. */
export function createFakeImages(): FakeImages {
  const images: FakeImages = {
    nextPickResult: {
      status: 'picked',
      images: [{ uri: 'file:///photos/screenshot.png', width: 4000, height: 3000 }],
    },
    encodedByteCount: 1024,
    files: new Map(),
    pickImages: async () => images.nextPickResult,
    async encodeJpeg({ width, height }, maxLongSide) {
      const scale = Math.min(1, maxLongSide / Math.max(width, height));
      const uri = `file:///cache/${crypto.randomUUID()}.jpg`;
      images.files.set(uri, new Uint8Array(images.encodedByteCount));
      return {
        uri,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
        byteCount: images.encodedByteCount,
      };
    },
    async readImageBytes(uri) {
      const bytes = images.files.get(uri);
      if (!bytes) throw new Error(`uri ${uri} does not exist`);
      return bytes;
    },
  };
  return images;
}
