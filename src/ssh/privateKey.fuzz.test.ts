import { createPrivateKey } from 'crypto';
import fc from 'fast-check';
import { exportKeyPair } from './keyPair';
import { formatPemBlock, readPemBlock } from './keyText';
import { parsePrivateKey } from './privateKey';
import { SshError } from './sshError';

fc.configureGlobal({ seed: 1, numRuns: 500 });

/** The PKCS#8 structures of RFC 8410 and RFC 5915, up to their 32 secret bytes. */
const DER_PREFIXES = [
  '302e020100300506032b657004220420',
  '3041020100301306072a8648ce3d020106082a8648ce3d030107042730250201010420',
];

/** Keys come from the seed, so that every run damages the same bytes. */
const keyText = fc
  .tuple(
    fc.constantFrom(...DER_PREFIXES),
    fc.uint8Array({ min: 1, max: 254, minLength: 32, maxLength: 32 }),
    fc.boolean(),
  )
  .map(([prefix, secret, isPkcs8]) => {
    const data = Buffer.concat([Buffer.from(prefix, 'hex'), secret]);
    const pkcs8Text = formatPemBlock({ label: 'PRIVATE KEY', data });
    return isPkcs8 ? pkcs8Text : exportKeyPair(createPrivateKey(pkcs8Text)).privateKey;
  });

async function expectKeyOrNamedError(text: string): Promise<void> {
  const outcome = await parsePrivateKey(text, '').then(
    () => 'parsed',
    (error: unknown) => (error instanceof SshError ? error.code : String(error)),
  );
  expect(outcome).toMatch(/^(parsed$|key_)/);
}

test('reads the same key whatever white space replaces its line breaks', async () => {
  const separator = fc.string({ unit: fc.constantFrom(' ', '\t', '\r', '\n', '\\n', '\u00a0') });

  const property = fc.asyncProperty(keyText, separator, async (text, lineBreak) => {
    const keyPair = await parsePrivateKey(text.replaceAll('\n', lineBreak), '');

    expect(keyPair).toEqual(await parsePrivateKey(text, ''));
  });

  await fc.assert(property, { numRuns: 100 });
});

test('text with a part cut out is a key or gets a named error', async () => {
  const property = fc.asyncProperty(keyText, fc.nat(400), fc.nat(100), (text, start, length) =>
    expectKeyOrNamedError(text.slice(0, start) + text.slice(start + length)),
  );

  await fc.assert(property);
});

test('a key with a changed byte is a key or gets a named error', async () => {
  const property = fc.asyncProperty(keyText, fc.nat(), fc.nat(255), (text, index, byte) => {
    const block = readPemBlock(text);
    block.data[index % block.data.length] = byte;
    return expectKeyOrNamedError(formatPemBlock(block));
  });

  await fc.assert(property, { numRuns: 2000 });
});

test('a PuTTY file with any content gets a named error', async () => {
  const lines = fc.base64String({ minLength: 4, maxLength: 64 });
  const keyType = fc.constantFrom('ssh-rsa', 'ssh-dss', 'ssh-ed25519');

  const property = fc.asyncProperty(keyType, lines, lines, (type, publicLines, privateLines) =>
    expectKeyOrNamedError(
      `PuTTY-User-Key-File-2: ${type}\nEncryption: none\nComment: key\nPublic-Lines: 1\n${publicLines}\nPrivate-Lines: 1\n${privateLines}\nPrivate-MAC: 00\n`,
    ),
  );

  await fc.assert(property);
});
