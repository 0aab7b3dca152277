import { z } from 'zod';

export const hostSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  port: z.number(),
  username: z.string(),
  authMethod: z.enum(['password', 'key']),
  /** The keychain item that holds the password or private key. */
  credentialRef: z.string(),
  /** The `authorized_keys` line of the stored private key. */
  publicKey: z.string().nullable(),
  pinnedFingerprint: z.string().nullable(),
  pinnedHostKeyType: z.string().optional(),
  /** The login banner of the last successful sign-in, which is not shown again. */
  seenBanner: z.string().optional(),
  /** The fingerprints of the pairing link, kept until a key is pinned. */
  pairingFingerprints: z.array(z.string()),
  notificationsEnabled: z.boolean(),
  /** True from writing the push token to the host until the host confirms its removal. */
  hasPushRegistration: z.boolean(),
  isDemo: z.boolean(),
  createdAt: z.string(),
});
export type Host = z.infer<typeof hostSchema>;

/** Identifies an account on a computer, whichever saved host refers to it. */
export function getAccountKey({
  username,
  address,
  port,
}: Pick<Host, 'username' | 'address' | 'port'>): string {
  return `${username}@${address}:${port}`;
}

export const DEMO_HOST: Host = {
  id: 'demo',
  name: 'Demo',
  address: 'On this device',
  port: 0,
  username: 'demo',
  authMethod: 'password',
  credentialRef: '',
  publicKey: null,
  pinnedFingerprint: null,
  pairingFingerprints: [],
  notificationsEnabled: false,
  hasPushRegistration: false,
  isDemo: true,
  createdAt: new Date(0).toISOString(),
};
