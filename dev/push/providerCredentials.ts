import { generateKeyPair, type KeyObject } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { generate as generateCertificate } from 'selfsigned';

export const APPLE_ACCOUNT = {
  teamId: 'TESTTEAM01',
  keyId: 'TESTKEY001',
  bundleId: 'test.porthole',
};
export const GOOGLE_ACCOUNT = { projectId: 'porthole-test', clientEmail: 'relay@porthole.test' };

const IP_ADDRESS_NAME_TYPE = 7;

export interface ProviderCredentials {
  apnsPublicKey: KeyObject;
  googlePublicKey: KeyObject;
  /** The mocks' certificate for 127.0.0.1, and its key. */
  tlsOptions: { key: string; cert: string };
  /** The variables that give a relay the private keys and make it trust the certificate. */
  environment: Record<string, string>;
}

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Generates an APNs key, a service account and a certificate, and writes their files to `directory`. */
export async function createProviderCredentials(directory: string): Promise<ProviderCredentials> {
  const [apnsKeys, googleKeys, certificate] = await Promise.all([
    promisify(generateKeyPair)('ec', { namedCurve: 'P-256' }),
    promisify(generateKeyPair)('rsa', { modulusLength: 2048 }),
    generateCertificate([{ name: 'commonName', value: 'Mock push provider' }], {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
      ],
    }),
  ]);
  const serviceAccount = {
    type: 'service_account',
    project_id: GOOGLE_ACCOUNT.projectId,
    client_email: GOOGLE_ACCOUNT.clientEmail,
    private_key: exportPem(googleKeys.privateKey),
  };

  async function writeCredential(name: string, text: string): Promise<string> {
    const path = join(directory, name);
    await writeFile(path, text, { mode: 0o600 });
    return path;
  }

  return {
    apnsPublicKey: apnsKeys.publicKey,
    googlePublicKey: googleKeys.publicKey,
    tlsOptions: { key: certificate.private, cert: certificate.cert },
    environment: {
      APNS_KEY_FILE: await writeCredential('AuthKey.p8', exportPem(apnsKeys.privateKey)),
      APNS_KEY_ID: APPLE_ACCOUNT.keyId,
      APNS_TEAM_ID: APPLE_ACCOUNT.teamId,
      APNS_BUNDLE_ID: APPLE_ACCOUNT.bundleId,
      FCM_SERVICE_ACCOUNT_FILE: await writeCredential(
        'service-account.json',
        JSON.stringify(serviceAccount),
      ),
      NODE_EXTRA_CA_CERTS: await writeCredential('certificate.pem', certificate.cert),
    },
  };
}
