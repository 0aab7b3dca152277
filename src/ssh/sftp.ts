import type { Client, ClientErrorExtensions, SFTPWrapper } from 'ssh2';
import { SshError } from './sshError';

const FILE_MODE = 0o600;
const DIRECTORY_MODE = 0o700;
const NO_SUCH_FILE_STATUS = 2;

/** Every SFTP server accepts a write of this size. */
const CHUNK_BYTE_COUNT = 32_000;

/** Enough to fill a link with long round trips, and few enough that chat traffic is not held up. */
const CONCURRENT_WRITE_COUNT = 16;

type Callback<Result> = (error: Error | null | undefined, result: Result) => void;

function callSftp<Result = void>(start: (callback: Callback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    start((error, result) => (error ? reject(error) : resolve(result)));
  });
}

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === NO_SUCH_FILE_STATUS;
}

/** Opens the SFTP subsystem. */
export function openSftp(client: Client): Promise<SFTPWrapper> {
  return new Promise((resolve, reject) => {
    client.sftp((error: (Error & ClientErrorExtensions) | undefined, sftp) => {
      if (!error) return resolve(sftp);
      // sshd starts the subsystem through the login shell, whose output is then read as a packet.
      const isCorrupted = error.level === 'sftp-protocol';
      reject(new SshError(isCorrupted ? 'sftp_corrupted_by_shell' : 'sftp_failed', error.message));
    });
  });
}

async function createParentDirectories(sftp: SFTPWrapper, relativePath: string): Promise<void> {
  const directoryNames = relativePath.split('/').slice(0, -1);
  for (let depth = 1; depth <= directoryNames.length; depth += 1) {
    const path = directoryNames.slice(0, depth).join('/');
    // SFTP 3 has no status for an existing directory. A real failure shows when the file is opened.
    await new Promise(resolve => sftp.mkdir(path, { mode: DIRECTORY_MODE }, resolve));
  }
}

async function createFile(sftp: SFTPWrapper, relativePath: string): Promise<Buffer> {
  const openFile = () =>
    callSftp<Buffer>(callback => sftp.open(relativePath, 'w', { mode: FILE_MODE }, callback));
  try {
    return await openFile();
  } catch (error) {
    if (!isMissingFileError(error)) throw error;
    await createParentDirectories(sftp, relativePath);
    return openFile();
  }
}

async function writeChunks(
  sftp: SFTPWrapper,
  handle: Buffer,
  data: Buffer,
  onProgress: (sentByteCount: number) => void,
): Promise<void> {
  let nextOffset = 0;
  let sentByteCount = 0;

  async function writeRemainingChunks(): Promise<void> {
    while (nextOffset < data.length) {
      const offset = nextOffset;
      const length = Math.min(CHUNK_BYTE_COUNT, data.length - offset);
      nextOffset += length;
      await callSftp(callback => sftp.write(handle, data, offset, length, offset, callback));
      sentByteCount += length;
      onProgress(sentByteCount);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_WRITE_COUNT }, writeRemainingChunks));
}

/** Resolves to the file's absolute path. SFTP sessions start in the home directory. */
export async function uploadFile(
  sftp: SFTPWrapper,
  relativePath: string,
  data: Uint8Array,
  onProgress: (sentByteCount: number) => void,
): Promise<string> {
  const handle = await createFile(sftp, relativePath);
  const buffer = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  const closeFile = () => callSftp(callback => sftp.close(handle, callback));
  const [absolutePath] = await Promise.all([
    callSftp<string>(callback => sftp.realpath(relativePath, callback)),
    writeChunks(sftp, handle, buffer, onProgress).finally(closeFile),
  ]);
  return absolutePath;
}

export function downloadFile(sftp: SFTPWrapper, path: string): Promise<Uint8Array> {
  return callSftp<Buffer>(callback => sftp.readFile(path, callback));
}
