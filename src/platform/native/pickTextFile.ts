import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

const MAX_FILE_BYTES = 1024 * 1024;

async function pickFile(): Promise<DocumentPickerResponse | undefined> {
  try {
    // The default mode, `import`, would leave a copy of a private key in the app's directories.
    const [file] = await pick({ mode: 'open' });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}

/** Offers files of every type, because a key file has no extension. */
export async function pickTextFile(): Promise<string | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  try {
    if ((file.size ?? 0) > MAX_FILE_BYTES) throw new Error('that file is larger than 1 MB.');
    const response = await fetch(file.uri);
    return await response.text();
  } finally {
    await releaseSecureAccess([file.uri]);
  }
}
