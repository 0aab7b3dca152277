import fs from 'node:fs';
import path from 'node:path';
import ssh2, { type SFTPWrapper } from 'ssh2';

const { OPEN_MODE, STATUS_CODE } = ssh2.utils.sftp;

/** Returns the real path of `requestedPath`, and throws unless it is inside `rootDirectory`. */
function resolveInside(rootDirectory: string, requestedPath: string): string {
  const absolutePath = path.resolve(rootDirectory, requestedPath);
  const realPath = fs.existsSync(absolutePath)
    ? fs.realpathSync(absolutePath)
    : path.join(fs.realpathSync(path.dirname(absolutePath)), path.basename(absolutePath));
  if (!realPath.startsWith(rootDirectory + path.sep)) {
    throw new Error(`path must be inside ${rootDirectory}, received ${requestedPath}`);
  }
  return realPath;
}

function getOpenFlags(sftpFlags: number): number {
  const { O_CREAT, O_NOFOLLOW, O_RDONLY, O_TRUNC, O_WRONLY } = fs.constants;
  return O_NOFOLLOW | (sftpFlags & OPEN_MODE.WRITE ? O_WRONLY | O_CREAT | O_TRUNC : O_RDONLY);
}

/** Serves the SFTP requests that the app makes, for files under the real path `rootDirectory` only. */
export function serveConfinedSftp(sftp: SFTPWrapper, rootDirectory: string): void {
  const descriptorsByHandle = new Map<string, number>();

  function getDescriptor(handle: Buffer): number {
    const descriptor = descriptorsByHandle.get(handle.toString());
    if (descriptor === undefined) throw new Error(`handle ${handle} is not open`);
    return descriptor;
  }

  function handleRequest(requestId: number, respond: () => void): void {
    try {
      respond();
    } catch (error) {
      const isMissing = error instanceof Error && 'code' in error && error.code === 'ENOENT';
      const status = isMissing ? STATUS_CODE.NO_SUCH_FILE : STATUS_CODE.PERMISSION_DENIED;
      sftp.status(requestId, status);
    }
  }

  sftp.on('OPEN', (requestId, filePath, flags, attributes) =>
    handleRequest(requestId, () => {
      const realPath = resolveInside(rootDirectory, filePath);
      const descriptor = fs.openSync(realPath, getOpenFlags(flags), attributes.mode);
      descriptorsByHandle.set(String(descriptor), descriptor);
      sftp.handle(requestId, Buffer.from(String(descriptor)));
    }),
  );
  sftp.on('WRITE', (requestId, handle, offset, data) =>
    handleRequest(requestId, () => {
      fs.writeSync(getDescriptor(handle), data, 0, data.length, offset);
      sftp.status(requestId, STATUS_CODE.OK);
    }),
  );
  sftp.on('READ', (requestId, handle, offset, length) =>
    handleRequest(requestId, () => {
      const buffer = Buffer.alloc(length);
      const byteCount = fs.readSync(getDescriptor(handle), buffer, 0, length, offset);
      if (byteCount === 0) sftp.status(requestId, STATUS_CODE.EOF);
      else sftp.data(requestId, buffer.subarray(0, byteCount));
    }),
  );
  sftp.on('FSTAT', (requestId, handle) =>
    handleRequest(requestId, () => {
      const { mode, uid, gid, size, atimeMs, mtimeMs } = fs.fstatSync(getDescriptor(handle));
      sftp.attrs(requestId, { mode, uid, gid, size, atime: atimeMs / 1000, mtime: mtimeMs / 1000 });
    }),
  );
  sftp.on('CLOSE', (requestId, handle) =>
    handleRequest(requestId, () => {
      fs.closeSync(getDescriptor(handle));
      descriptorsByHandle.delete(handle.toString());
      sftp.status(requestId, STATUS_CODE.OK);
    }),
  );
  sftp.on('MKDIR', (requestId, directoryPath, attributes) =>
    handleRequest(requestId, () => {
      fs.mkdirSync(resolveInside(rootDirectory, directoryPath), attributes.mode);
      sftp.status(requestId, STATUS_CODE.OK);
    }),
  );
  sftp.on('REALPATH', (requestId, requestedPath) =>
    handleRequest(requestId, () => {
      const filename = resolveInside(rootDirectory, requestedPath);
      const attrs = { mode: 0, uid: 0, gid: 0, size: 0, atime: 0, mtime: 0 };
      sftp.name(requestId, [{ filename, longname: filename, attrs }]);
    }),
  );
  sftp.on('close', () => descriptorsByHandle.forEach(descriptor => fs.closeSync(descriptor)));
}
