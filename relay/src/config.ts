import { z } from 'zod';
import {
  apnsKeyFileSchema,
  type ServiceAccount,
  serviceAccountFileSchema,
} from './credentialSchemas';

export interface ApnsEndpoint {
  url: string;
  privateKey: string;
  keyId: string;
}

export interface ApnsConfig {
  teamId: string;
  bundleId: string;
  endpoints: Record<'production' | 'sandbox', ApnsEndpoint>;
}

export interface FcmConfig {
  url: string;
  tokenUrl: string;
  serviceAccount: ServiceAccount;
}

export interface RelayConfig {
  host: string;
  port: number;
  trustedProxies: string[];
  maxRequestsPerMinute: number;
  apns?: ApnsConfig;
  fcm?: FcmConfig;
}

type Variables = Record<string, string | undefined>;

const appleIdSchema = z.string().regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits');
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an HTTPS address' });
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges, separated by commas',
);

const serverSchema = z.object({
  RELAY_HOST: z.string().default('127.0.0.1'),
  RELAY_PORT: z.coerce
    .number('must be an integer between 0 and 65535')
    .int()
    .min(0)
    .max(65535)
    .default(8787),
  RELAY_RATE_LIMIT: z.coerce.number('must be a positive integer').int().min(1).default(120),
  RELAY_TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
});

const apnsSchema = z
  .object({
    APNS_KEY_FILE: apnsKeyFileSchema,
    APNS_KEY_ID: appleIdSchema,
    APNS_TEAM_ID: appleIdSchema,
    APNS_BUNDLE_ID: z.string().regex(/^[A-Za-z0-9.-]+$/, 'must be a bundle identifier'),
    APNS_SANDBOX_KEY_FILE: apnsKeyFileSchema.optional(),
    APNS_SANDBOX_KEY_ID: appleIdSchema.optional(),
    APNS_PRODUCTION_URL: httpsUrlSchema.default('https://api.push.apple.com'),
    APNS_SANDBOX_URL: httpsUrlSchema.default('https://api.sandbox.push.apple.com'),
  })
  .refine(values => Boolean(values.APNS_SANDBOX_KEY_FILE) === Boolean(values.APNS_SANDBOX_KEY_ID), {
    path: ['APNS_SANDBOX_KEY_FILE'],
    error: 'and APNS_SANDBOX_KEY_ID must be set together',
  });

const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  FCM_URL: httpsUrlSchema.default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: httpsUrlSchema.default('https://oauth2.googleapis.com/token'),
});

function parseVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: Variables,
): z.output<Schema> {
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(problems.join('\n'));
}

function readApnsConfig(variables: Variables): ApnsConfig {
  const values = parseVariables(apnsSchema, variables);
  return {
    teamId: values.APNS_TEAM_ID,
    bundleId: values.APNS_BUNDLE_ID,
    endpoints: {
      production: {
        url: values.APNS_PRODUCTION_URL,
        privateKey: values.APNS_KEY_FILE,
        keyId: values.APNS_KEY_ID,
      },
      sandbox: {
        url: values.APNS_SANDBOX_URL,
        privateKey: values.APNS_SANDBOX_KEY_FILE ?? values.APNS_KEY_FILE,
        keyId: values.APNS_SANDBOX_KEY_ID ?? values.APNS_KEY_ID,
      },
    },
  };
}

function readFcmConfig(variables: Variables): FcmConfig {
  const values = parseVariables(fcmSchema, variables);
  return {
    url: values.FCM_URL,
    tokenUrl: values.FCM_TOKEN_URL,
    serviceAccount: values.FCM_SERVICE_ACCOUNT_FILE,
  };
}

/** An empty variable counts as unset. Throws an error that names the invalid variables, and never a value. */
export function readConfig(environment: Variables): RelayConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) =>
      value?.trim() ? [[name, value.trim()]] : [],
    ),
  );
  const isAnySet = (schema: z.ZodObject) =>
    Object.keys(schema.shape).some(name => name in variables);
  if (!isAnySet(apnsSchema) && !isAnySet(fcmSchema)) {
    throw new Error(
      'No push provider is configured. For iOS set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and ' +
        'APNS_BUNDLE_ID; for Android set FCM_SERVICE_ACCOUNT_FILE. See docs/notifications.md.',
    );
  }

  const values = parseVariables(serverSchema, variables);
  return {
    host: values.RELAY_HOST,
    port: values.RELAY_PORT,
    trustedProxies: values.RELAY_TRUSTED_PROXIES,
    maxRequestsPerMinute: values.RELAY_RATE_LIMIT,
    apns: isAnySet(apnsSchema) ? readApnsConfig(variables) : undefined,
    fcm: isAnySet(fcmSchema) ? readFcmConfig(variables) : undefined,
  };
}
