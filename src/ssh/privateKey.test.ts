import { createPublicKey, generateKeyPairSync, type KeyObject, verify } from 'crypto';
import { utils } from 'ssh2';
import { generateKeyPair, OPENSSH_LABEL } from './keyPair';
import { formatPemBlock } from './keyText';
import { parsePrivateKey } from './privateKey';
import { encodeStrings, encodeUint32 } from './wireFormat';

const PASSPHRASE = 'pass phrase ü';

const rsaKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const ecdsaKey = generateKeyPairSync('ec', { namedCurve: 'prime256v1' }).privateKey;
const ed25519Key = generateKeyPairSync('ed25519').privateKey;
const openSshKey = utils.generateKeyPairSync('ed25519');
const encryptedOpenSshKey = utils.generateKeyPairSync('ed25519', {
  passphrase: PASSPHRASE,
  cipher: 'aes256-ctr',
  rounds: 1,
});

function exportPem(key: KeyObject, type: 'pkcs1' | 'sec1' | 'pkcs8', passphrase?: string): string {
  const cipher = passphrase && 'aes-128-cbc';
  return key.export({ type, format: 'pem', cipher, passphrase }).toString();
}

function removeLine(text: string, lineIndex: number): string {
  return text
    .split('\n')
    .filter((_line, index) => index !== lineIndex)
    .join('\n');
}

/** Returns whether ssh2 signs with `privateKey` as `expectedKey` would. */
function isSameKey(privateKey: string, expectedKey: KeyObject): boolean {
  const parsedKey = utils.parseKey(privateKey);
  if (parsedKey instanceof Error) throw parsedKey;
  const algorithm = expectedKey === ed25519Key ? undefined : 'sha256';
  const data = Buffer.from('challenge');
  return verify(algorithm, data, createPublicKey(expectedKey), parsedKey.sign(data, algorithm));
}

describe.each([undefined, PASSPHRASE])('with the passphrase %s', passphrase => {
  test.each([
    ['RSA', 'pkcs1', rsaKey],
    ['RSA', 'pkcs8', rsaKey],
    ['ECDSA', 'sec1', ecdsaKey],
    ['ECDSA', 'pkcs8', ecdsaKey],
    ['Ed25519', 'pkcs8', ed25519Key],
  ] as const)('reads %s in the %s format', async (_name, type, key) => {
    const { privateKey } = await parsePrivateKey(
      exportPem(key, type, passphrase),
      passphrase ?? '',
    );

    expect(isSameKey(privateKey, key)).toBe(true);
  });
});

test('decrypts an OpenSSH key once, so that the result needs no passphrase', async () => {
  const { privateKey } = await parsePrivateKey(encryptedOpenSshKey.private, PASSPHRASE);

  const { publicKey } = await parsePrivateKey(privateKey, '');

  expect(publicKey).toBe(encryptedOpenSshKey.public.trim());
});

test.each([
  ['OpenSSH', openSshKey.private],
  ['PKCS#8', exportPem(ecdsaKey, 'pkcs8')],
])('ignores the passphrase for an unencrypted %s key', async (_format, text) => {
  expect(await parsePrivateKey(text, 'unneeded')).toEqual(await parsePrivateKey(text, ''));
});

describe.each([
  ['an OpenSSH key', encryptedOpenSshKey.private],
  ['a PEM key with headers', exportPem(ecdsaKey, 'sec1', PASSPHRASE)],
])('%s', (_name, text) => {
  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${text}`],
    ['indentation', text.replace(/^/gm, '\t  ')],
    ['blank lines', `\n\n${text.replaceAll('\n', '\n\n')}`],
    ['no final newline', text.trimEnd()],
    ['spaces for line breaks', text.replaceAll('\n', ' ')],
    ['escaped line breaks', JSON.stringify(text)],
    ['smart dashes', text.replaceAll('--', '—')],
    ['shell prompts around it', `$ cat ~/.ssh/id\n${text}$ `],
    ['its public key before it', `${openSshKey.public}\n${text}`],
  ])('is read with %s', async (_change, changedText) => {
    const expectedKeyPair = await parsePrivateKey(text, PASSPHRASE);

    expect(await parsePrivateKey(changedText, PASSPHRASE)).toEqual(expectedKeyPair);
  });
});

describe.each([
  ['OpenSSH', encryptedOpenSshKey.private],
  ['PEM', exportPem(rsaKey, 'pkcs1', PASSPHRASE)],
  ['PKCS#8', exportPem(ed25519Key, 'pkcs8', PASSPHRASE)],
])('an encrypted %s key', (_format, text) => {
  test('asks for its passphrase', async () => {
    await expect(parsePrivateKey(text, '')).rejects.toMatchObject({ code: 'key_needs_passphrase' });
  });

  test('reports a wrong passphrase', async () => {
    await expect(parsePrivateKey(text, 'no')).rejects.toMatchObject({
      code: 'key_passphrase_wrong',
    });
  });
});

test.each([
  ['a .pub file', `${openSshKey.public} me@studio\n`],
  ['a PEM public key', createPublicKey(rsaKey).export({ type: 'spki', format: 'pem' }).toString()],
  [
    'an RFC 4716 public key',
    '---- BEGIN SSH2 PUBLIC KEY ----\nAAAA\n---- END SSH2 PUBLIC KEY ----',
  ],
])('reports %s as public', async (_name, text) => {
  await expect(parsePrivateKey(text, '')).rejects.toMatchObject({ code: 'key_is_public' });
});

test.each([
  ['its end', openSshKey.private.slice(0, 200)],
  ['its start', openSshKey.private.slice(50)],
  ['a line of OpenSSH data', removeLine(openSshKey.private, 4)],
  ['a line of PEM data', removeLine(exportPem(rsaKey, 'pkcs1'), 4)],
  ['a line of encrypted PKCS#8 data', removeLine(exportPem(rsaKey, 'pkcs8', PASSPHRASE), 4)],
])('reports a key without %s as truncated', async (_part, text) => {
  await expect(parsePrivateKey(text, PASSPHRASE)).rejects.toMatchObject({
    code: 'key_is_truncated',
  });
});

test('reports a hardware key before it asks for a passphrase', async () => {
  const publicBlob = encodeStrings(Buffer.from('sk-ssh-ed25519@openssh.com'), Buffer.alloc(32));
  const data = Buffer.concat([
    Buffer.from('openssh-key-v1\0'),
    encodeStrings(Buffer.from('aes256-ctr'), Buffer.from('bcrypt'), Buffer.alloc(24)),
    encodeUint32(1),
    encodeStrings(publicBlob, Buffer.alloc(64)),
  ]);

  const result = parsePrivateKey(formatPemBlock({ label: OPENSSH_LABEL, data }), '');

  await expect(result).rejects.toMatchObject({ code: 'key_is_hardware' });
});

test.each([
  ['empty text', ''],
  ['prose', 'my key is in the drawer'],
  ['an Ed448 key', exportPem(generateKeyPairSync('ed448').privateKey, 'pkcs8')],
  ['a PuTTY version 3 key', 'PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none\n'],
])('reports %s as unsupported', async (_name, text) => {
  await expect(parsePrivateKey(text, '')).rejects.toMatchObject({ code: 'key_unsupported' });
});

test('generates a new Ed25519 pair each time', async () => {
  const [first, second] = [await generateKeyPair(), await generateKeyPair()];

  expect(first.publicKey).toMatch(/^ssh-ed25519 AAAA\S{64}$/);
  expect(first.publicKey).not.toBe(second.publicKey);
});
