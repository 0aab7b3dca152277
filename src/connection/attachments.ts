import { UPLOAD_DIRECTORY } from '@porthole/protocol';
import { fromByteArray } from 'base64-js';
import type { ImageService, LocalImage } from '../platform/platformServices';
import type { AppData } from '../storage/appData';
import {
  createRecordStore,
  keepNewestEntries,
  removeEntry,
  setEntry,
} from '../storage/recordStore';
import type { PendingAttachment } from '../storage/unsentMessages';
import type { ConnectionPool } from './connectionPool';
import { UserFacingError } from './describeError';
import type { HostLink } from './hostLink';

const MAX_LONG_SIDE = 2048;
const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
const MAX_LOCAL_IMAGE_COUNT = 200;
const MAX_LOADED_IMAGE_COUNT = 20;

interface AttachmentsOptions {
  images: ImageService;
  data: AppData;
  pool: ConnectionPool;
}

/** Prepares and uploads images, and finds them again for display. */
export function createAttachments({ images, data, pool }: AttachmentsOptions) {
  /** The uploaded fraction, by attachment id. */
  const uploadProgress = createRecordStore<number>();
  /** Displayable URIs by host id and remote path, oldest first. */
  const loadedUris = createRecordStore<Promise<string>>();

  async function createAttachment(image: LocalImage): Promise<PendingAttachment> {
    const { uri, width, height, byteCount } = await images.encodeJpeg(image, MAX_LONG_SIDE);
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new UserFacingError('That image is larger than 10 MB. Choose a smaller one.');
    }
    const id = crypto.randomUUID();
    return { id, localUri: uri, width, height, byteCount, remotePath: null, status: 'queued' };
  }

  /** Resolves to `undefined` when the system has purged the file from the app's cache directory. */
  function readLocalImage(uri: string): Promise<Uint8Array | undefined> {
    return images.readImageBytes(uri).catch(() => undefined);
  }

  /** Resolves to the remote path. A repeated upload overwrites the same file. */
  async function uploadAttachment(
    link: HostLink,
    { id, localUri }: PendingAttachment,
  ): Promise<string> {
    const bytes = await readLocalImage(localUri);
    if (!bytes) {
      throw new UserFacingError('An image is no longer on this device. Attach it again.');
    }
    try {
      const remotePath = await link.uploadFile(`${UPLOAD_DIRECTORY}/${id}.jpg`, bytes, byteCount =>
        setEntry(uploadProgress, id, byteCount / bytes.length),
      );
      setEntry(data.localImages, remotePath, localUri);
      keepNewestEntries(data.localImages, MAX_LOCAL_IMAGE_COUNT);
      return remotePath;
    } finally {
      removeEntry(uploadProgress, id);
    }
  }

  async function findImageUri(hostId: string, remotePath: string): Promise<string> {
    const localUri = data.localImages.getState()[remotePath];
    if (localUri && (await readLocalImage(localUri))) return localUri;
    const bytes = await pool.requireLink(hostId).downloadFile(remotePath);
    return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
  }

  function loadAttachmentUri(hostId: string, remotePath: string): Promise<string> {
    const key = `${hostId}:${remotePath}`;
    const loadedUri = loadedUris.getState()[key];
    if (loadedUri) return loadedUri;

    const uri = findImageUri(hostId, remotePath);
    uri.catch(() => removeEntry(loadedUris, key));
    setEntry(loadedUris, key, uri);
    keepNewestEntries(loadedUris, MAX_LOADED_IMAGE_COUNT);
    return uri;
  }

  function clearImageCache(): void {
    loadedUris.setState({}, true);
    data.localImages.setState({}, true);
  }

  return { uploadProgress, createAttachment, uploadAttachment, loadAttachmentUri, clearImageCache };
}
export type Attachments = ReturnType<typeof createAttachments>;
