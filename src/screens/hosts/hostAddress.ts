import type { Host } from '../../storage/host';

const DEFAULT_SSH_PORT = 22;

/** Returns `me@studio`, `me@studio:2222` or `me@[fd7a::1]:2222`. */
export function formatHostAddress({ username, address, port, isDemo }: Host): string {
  if (isDemo) return address;
  if (port === DEFAULT_SSH_PORT) return `${username}@${address}`;
  const isIpv6 = address.includes(':');
  return isIpv6 ? `${username}@[${address}]:${port}` : `${username}@${address}:${port}`;
}
