import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';

const KEY_LINE_PATTERN = /^[^#\s]+ (\S+) (\S+)$/gm;

export interface SshServerKey {
  type: string;
  fingerprint: string;
}

function getFingerprint(base64Key: string): string {
  const digest = createHash('sha256').update(base64Key, 'base64').digest('base64');
  return `SHA256:${digest.replace(/=+$/, '')}`;
}

/** Asks this computer's SSH server for its keys, which needs no access to its files. None means that no server answered. */
export async function scanSshServerKeys(port: number): Promise<SshServerKey[]> {
  const args = ['-t', 'ed25519,ecdsa,rsa', '-p', String(port), '127.0.0.1'];
  // `ssh-keyscan` fails exactly when it prints no key, so its exit code adds nothing.
  const output = await new Promise<string>(resolve =>
    execFile('ssh-keyscan', args, (_error, stdout) => resolve(stdout)),
  );
  const keys = [...output.matchAll(KEY_LINE_PATTERN)].map(([, type = '', key = '']) => ({
    type,
    fingerprint: getFingerprint(key),
  }));
  return keys.sort((first, second) => first.type.localeCompare(second.type));
}

export function getSshServerRemedy(): string {
  const instruction =
    process.platform === 'darwin'
      ? 'Turn on Remote Login in System Settings > General > Sharing.'
      : 'Install the OpenSSH server and start it: sudo systemctl enable --now ssh (or sshd).';
  return `${instruction} If it uses another port, add --port.`;
}
