import type { PairingDetails } from '@porthole/protocol';
import { z } from 'zod';
import type { Host } from '../storage/host';
import { parseAddress } from './parseAddress';

const DEFAULT_PORT = '22';
const MAX_PORT = 65535;
const MAX_NAME_LENGTH = 100;
/** Only an IPv6 address has colons, and it has at least two. */
const ADDRESS_PATTERN = /^(?![^:]*:[^:]*$)[\p{L}\p{N}._:%-]{1,255}$/u;

const hostFieldsSchema = z.object({
  /** Empty uses the address. */
  name: z.string(),
  address: z.string(),
  port: z.string(),
  username: z.string(),
  authMethod: z.enum(['password', 'key']),
  /** Never trimmed. Empty keeps the stored password; a server such as Tailscale SSH needs none. */
  password: z.string(),
  /** Pasted or imported text. Empty uses the key that `publicKey` names. */
  privateKey: z.string(),
  passphrase: z.string(),
  /** The public half of the stored key or of the one from `generateKey`; otherwise empty. */
  publicKey: z.string(),
  pairingFingerprints: z.array(z.string()),
  notificationsEnabled: z.boolean(),
});
export type HostFormValues = z.infer<typeof hostFieldsSchema>;

function normalizeFields(values: HostFormValues): HostFormValues {
  const { address, port, username } = parseAddress(values.address);
  return {
    ...values,
    name: values.name.trim() || address.slice(0, MAX_NAME_LENGTH),
    address,
    port: (port ?? values.port).trim() || DEFAULT_PORT,
    username: (username ?? values.username).trim(),
  };
}

function isValidPort(port: string): boolean {
  return /^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= MAX_PORT;
}

/** The Host Editor's input rules. Parsing moves a username or port in `address` to its own field. */
export const hostFormSchema = hostFieldsSchema.transform(normalizeFields).pipe(
  hostFieldsSchema
    .extend({
      name: z.string().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
      address: z
        .string()
        .regex(ADDRESS_PATTERN, 'Enter a name or IP address, such as studio.local or 100.64.0.1.'),
      port: z.string().refine(isValidPort, `Enter a port between 1 and ${MAX_PORT}.`),
      username: z.string().min(1, 'Enter your username on the computer.'),
    })
    .refine(
      ({ authMethod, privateKey, publicKey }) =>
        authMethod === 'password' || privateKey.trim() !== '' || publicKey !== '',
      { path: ['privateKey'], message: 'Paste, import or generate a private key.' },
    ),
);

/** Returns the editor's initial values for a saved host, a pairing link or a new host. */
export function createHostFormValues(source?: Host | PairingDetails): HostFormValues {
  const host = source && 'id' in source ? source : undefined;
  const pairing = source && 'fingerprints' in source ? source : undefined;
  return {
    name: source?.name ?? '',
    address: source?.address ?? '',
    port: source ? String(source.port) : DEFAULT_PORT,
    username: source?.username ?? '',
    authMethod: host?.authMethod ?? 'password',
    password: '',
    privateKey: '',
    passphrase: '',
    publicKey: host?.publicKey ?? '',
    pairingFingerprints: host?.pairingFingerprints ?? pairing?.fingerprints ?? [],
    notificationsEnabled: host?.notificationsEnabled ?? false,
  };
}
