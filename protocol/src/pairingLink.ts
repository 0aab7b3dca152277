import * as z from 'zod';

const LINK_PREFIX = 'porthole://add-host?';

const pairingDetailsSchema = z.object({
  name: z.string().min(1).max(100),
  address: z.string().min(1).max(255),
  port: z.coerce.number().int().min(1).max(65535),
  username: z.string().min(1).max(100),
  /** One for each host key, as OpenSSH prints it. */
  fingerprints: z.array(z.string().regex(/^SHA256:[A-Za-z0-9+/]{43}$/)),
});
export type PairingDetails = z.infer<typeof pairingDetailsSchema>;

export function formatPairingLink({
  name,
  address,
  port,
  username,
  fingerprints,
}: PairingDetails): string {
  const query = new URLSearchParams({ name, address, port: String(port), username });
  fingerprints.forEach(fingerprint => query.append('fingerprint', fingerprint));
  return LINK_PREFIX + query.toString();
}

/** React Native's `URLSearchParams` throws on a malformed escape, unlike the standard one. */
function parseQuery(queryText: string): URLSearchParams | undefined {
  try {
    return new URLSearchParams(queryText);
  } catch {
    return undefined;
  }
}

/** Returns `undefined` when `link` is not a valid `porthole://add-host` link. */
export function parsePairingLink(link: string): PairingDetails | undefined {
  if (!link.startsWith(LINK_PREFIX)) return undefined;
  const query = parseQuery(link.slice(LINK_PREFIX.length));
  if (!query) return undefined;
  return pairingDetailsSchema.safeParse({
    name: query.get('name'),
    address: query.get('address'),
    port: query.get('port'),
    username: query.get('username'),
    fingerprints: query.getAll('fingerprint'),
  }).data;
}
