import { convertCipherNames, convertHashNames } from './algorithmNames';

test("converts OpenSSL's cipher names to Node's", () => {
  expect(convertCipherNames(['AES-128-GCM', 'AES-256-CTR'])).toEqual([
    'aes-128-gcm',
    'aes-256-ctr',
  ]);
});

test('hides ChaCha20, which ssh2 cannot authenticate without WebAssembly', () => {
  expect(convertCipherNames(['ChaCha20'])).toEqual([]);
});

test("converts OpenSSL's hash names to Node's", () => {
  expect(convertHashNames(['SHA1', 'SHA2-256', 'SHA3-256'])).toEqual([
    'sha1',
    'sha256',
    'sha3-256',
  ]);
});
