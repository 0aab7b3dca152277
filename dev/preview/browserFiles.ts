import type { ImageService, LocalImage } from '../../src/platform/platformServices';

const JPEG_QUALITY = 0.85;

function pickFiles(options: Pick<HTMLInputElement, 'accept' | 'multiple'>): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function pickTextFile(): Promise<string | undefined> {
  const [file] = await pickFiles({ accept: '', multiple: false });
  return file?.text();
}

async function describeImage(file: File): Promise<LocalImage> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export function createBrowserImages(isAccessDenied: () => boolean): ImageService {
  return {
    async pickImages(maxImageCount) {
      if (isAccessDenied()) return { status: 'denied' };
      const files = await pickFiles({ accept: 'image/*', multiple: true });
      if (files.length === 0) return { status: 'cancelled' };
      const images = await Promise.all(files.slice(0, maxImageCount).map(describeImage));
      return { status: 'picked', images };
    },
    async encodeJpeg({ uri }, maxLongSide) {
      // Decoding applies the EXIF orientation, and a canvas keeps no metadata.
      const bitmap = await createImageBitmap(await fetchBlob(uri));
      const scale = Math.min(1, maxLongSide / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`cannot create a canvas of ${width} × ${height} pixels`);
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      return { uri: URL.createObjectURL(jpeg), width, height, byteCount: jpeg.size };
    },
    readImageBytes: async uri => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  };
}
