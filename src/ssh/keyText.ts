import { SshError } from './sshError';

export interface PemBlock {
  /** The words after `BEGIN`, such as `RSA PRIVATE KEY`. */
  label: string;
  /** The `DEK-Info` header of an encrypted PKCS#1 or SEC1 key. */
  encryptionInfo?: string;
  data: Buffer;
}

const BEGIN_PATTERN = /BEGIN\s+((?:[A-Z]+\s+)?PRIVATE\s+KEY)/;
const END_PATTERN = /END\s+(?:[A-Z]+\s+)?PRIVATE\s+KEY/;
const ENCRYPTION_HEADERS_PATTERN = /Proc-Type:[\s\S]*?DEK-Info:\s*([\w-]+,[0-9A-F]+)/i;
const PUBLIC_KEY_PATTERN = /(?:ssh|ecdsa)-\S+\s+AAAA|BEGIN\s+(?:\w+\s+)?PUBLIC\s+KEY/;

function createMissingBlockError(text: string): SshError {
  if (END_PATTERN.test(text)) return new SshError('key_is_truncated', 'text has no BEGIN line');
  if (PUBLIC_KEY_PATTERN.test(text)) return new SshError('key_is_public', 'text is a public key');
  return new SshError('key_unsupported', 'text contains no private key');
}

/**
 * Finds the private key in pasted `text`. Only the marker words and the base64 characters count,
 * because editors and messengers change line breaks, indentation and dashes.
 */
export function readPemBlock(text: string): PemBlock {
  const unescapedText = text.replace(/\\[rn]/g, '\n');
  const begin = BEGIN_PATTERN.exec(unescapedText);
  if (!begin?.[1]) throw createMissingBlockError(unescapedText);

  const remainder = unescapedText.slice(begin.index + begin[0].length);
  const endIndex = remainder.search(END_PATTERN);
  if (endIndex === -1) throw new SshError('key_is_truncated', 'text has no END line');

  const body = remainder.slice(0, endIndex);
  const base64 = body.replace(ENCRYPTION_HEADERS_PATTERN, '').replace(/[^A-Za-z0-9+/=]/g, '');
  if (base64.length === 0 || base64.length % 4 !== 0) {
    throw new SshError('key_is_truncated', `base64 length ${base64.length} is incomplete`);
  }
  return {
    label: begin[1].replace(/\s+/g, ' '),
    encryptionInfo: ENCRYPTION_HEADERS_PATTERN.exec(body)?.[1],
    data: Buffer.from(base64, 'base64'),
  };
}

export function formatPemBlock({ label, encryptionInfo, data }: PemBlock): string {
  const headerLines = encryptionInfo
    ? ['Proc-Type: 4,ENCRYPTED', `DEK-Info: ${encryptionInfo}`, '']
    : [];
  const dataLines = data.toString('base64').match(/.{1,64}/g) ?? [];
  const lines = [
    `-----BEGIN ${label}-----`,
    ...headerLines,
    ...dataLines,
    `-----END ${label}-----`,
  ];
  return `${lines.join('\n')}\n`;
}
