// quick-crypto lists OpenSSL's names, such as `AES-128-GCM` and `SHA2-256`. ssh2 looks for Node's.

/** Omits ChaCha20, because ssh2 computes its Poly1305 tag in WebAssembly, which Hermes lacks. */
export function convertCipherNames(openSslNames: string[]): string[] {
  return openSslNames.map(name => name.toLowerCase()).filter(name => name !== 'chacha20');
}

export function convertHashNames(openSslNames: string[]): string[] {
  return openSslNames.map(name => name.toLowerCase().replace('sha2-', 'sha'));
}
