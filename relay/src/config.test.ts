import { readFile, rm } from 'node:fs/promises';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createTemporaryDirectory } from '../../dev/host/testHost';
import { createProviderCredentials } from '../../dev/push/providerCredentials';
import { readConfig } from './config';

const directory = await createTemporaryDirectory();
const { environment } = await createProviderCredentials(directory);
const { APNS_KEY_FILE = '', FCM_SERVICE_ACCOUNT_FILE } = environment;

afterEach(() => void vi.unstubAllEnvs());
afterAll(() => rm(directory, { recursive: true }));

test('listens on loopback and trusts no proxy by default', () => {
  expect(readConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustedProxies: [],
  });
});

test('uses Apple’s and Google’s addresses by default', () => {
  expect(readConfig(environment)).toMatchObject({
    apns: {
      endpoints: {
        production: { url: 'https://api.push.apple.com' },
        sandbox: { url: 'https://api.sandbox.push.apple.com' },
      },
    },
    fcm: { url: 'https://fcm.googleapis.com', tokenUrl: 'https://oauth2.googleapis.com/token' },
  });
});

test('accepts one provider alone, and takes an empty variable as unset', () => {
  expect(readConfig({ FCM_SERVICE_ACCOUNT_FILE, APNS_KEY_ID: ' ' }).apns).toBeUndefined();
});

test('uses a separate key for the sandbox only', () => {
  const { apns } = readConfig({
    ...environment,
    APNS_SANDBOX_KEY_FILE: APNS_KEY_FILE,
    APNS_SANDBOX_KEY_ID: 'SANDBOX001',
  });

  expect(apns?.endpoints).toMatchObject({
    production: { keyId: environment.APNS_KEY_ID },
    sandbox: { keyId: 'SANDBOX001' },
  });
});

test('resolves a relative path from the directory where npm was run', () => {
  vi.stubEnv('INIT_CWD', directory);

  const { fcm } = readConfig({ FCM_SERVICE_ACCOUNT_FILE: 'service-account.json' });

  expect(fcm?.serviceAccount.project_id).toBe('porthole-test');
});

test('reads a list of trusted proxies', () => {
  const { trustedProxies } = readConfig({
    ...environment,
    RELAY_TRUSTED_PROXIES: '::1, 10.0.0.0/8',
  });

  expect(trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

test('refuses a configuration without a provider', () => {
  expect(() => readConfig({})).toThrow('No push provider is configured');
});

test.each([
  ['APNS_TEAM_ID', '', 'must be set'],
  ['APNS_KEY_ID', 'AuthKey_ABC.p8', 'must be 10 capital letters and digits'],
  ['APNS_KEY_FILE', 'missing.p8', 'must be the path of a readable file'],
  ['APNS_KEY_FILE', import.meta.filename, 'must name a .p8 file'],
  ['APNS_SANDBOX_KEY_FILE', APNS_KEY_FILE, 'and APNS_SANDBOX_KEY_ID must be set together'],
  ['FCM_SERVICE_ACCOUNT_FILE', APNS_KEY_FILE, 'must name a service account key'],
  ['FCM_URL', 'http://localhost', 'must be an HTTPS address'],
  ['RELAY_PORT', '70000', 'must be an integer between 0 and 65535'],
  ['RELAY_RATE_LIMIT', 'many', 'must be a positive integer'],
  ['RELAY_TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
])('names %s when it is invalid (%#)', (name, value, expectedProblem) => {
  expect(() => readConfig({ ...environment, [name]: value })).toThrow(`${name} ${expectedProblem}`);
});

test('does not print a key that is given in place of its path', async () => {
  const privateKey = await readFile(APNS_KEY_FILE, 'utf8');

  expect(() => readConfig({ ...environment, APNS_KEY_FILE: privateKey })).toThrow(
    /^APNS_KEY_FILE must be the path of a readable file$/,
  );
});
