import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export interface KeyOptions {
  type: 'ed25519' | 'ecdsa' | 'rsa';
  bitCount?: number;
  /** OpenSSH's own format by default. */
  format?: 'PEM' | 'PKCS8';
  passphrase?: string;
}

export interface KeyFile {
  path: string;
  privateKey: string;
  publicKey: string;
  fingerprint: string;
}

async function runSshKeygen(args: string[]): Promise<string> {
  return (await promisify(execFile)('ssh-keygen', args)).stdout;
}

/** Generates a key in `directory` with OpenSSH's `ssh-keygen`. */
export async function generateKeyFile(directory: string, options: KeyOptions): Promise<KeyFile> {
  const keyPath = path.join(directory, `key-${randomUUID()}`);
  const args = ['-q', '-t', options.type, '-N', options.passphrase ?? '', '-C', '', '-f', keyPath];
  if (options.bitCount) args.push('-b', String(options.bitCount));
  if (options.format) args.push('-m', options.format);
  await runSshKeygen(args);

  const [, fingerprint = ''] = (await runSshKeygen(['-l', '-f', `${keyPath}.pub`])).split(' ');
  return {
    path: keyPath,
    privateKey: await readFile(keyPath, 'utf8'),
    publicKey: (await readFile(`${keyPath}.pub`, 'utf8')).trim(),
    fingerprint,
  };
}
