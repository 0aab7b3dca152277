// The data types of RFC 4251, section 5.

const UINT32_BYTE_COUNT = 4;

export function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(UINT32_BYTE_COUNT);
  buffer.writeUInt32BE(value, 0);
  return buffer;
}

/** Concatenates `values`, each with its length prefix. */
export function encodeStrings(...values: Buffer[]): Buffer {
  return Buffer.concat(values.flatMap(value => [encodeUint32(value.length), value]));
}

/** Returns the type name that starts a public key blob, such as `ssh-ed25519`. */
export function readKeyType(keyBlob: Buffer): string {
  return keyBlob.toString('latin1', UINT32_BYTE_COUNT, UINT32_BYTE_COUNT + keyBlob.readUInt32BE(0));
}
