import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseJsonLine } from '@porthole/protocol';
import { z } from 'zod';

function parsePrivateKey(pem: string): KeyObject | undefined {
  try {
    return createPrivateKey(pem);
  } catch {
    return undefined;
  }
}

/** Turns a path into the file's text. npm starts the relay in relay/, and names the caller's directory in INIT_CWD. */
const fileTextSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(resolve(process.env.INIT_CWD ?? '', path), 'utf8');
  } catch {
    // The value is not quoted, because a common mistake is to pass the key itself.
    context.addIssue('must be the path of a readable file');
    return z.NEVER;
  }
});

export const apnsKeyFileSchema = fileTextSchema.pipe(
  z
    .string()
    .refine(
      pem => parsePrivateKey(pem)?.asymmetricKeyDetails?.namedCurve === 'prime256v1',
      'must name a .p8 file with a P-256 private key',
    ),
);

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().refine(pem => parsePrivateKey(pem)?.asymmetricKeyType === 'rsa'),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const serviceAccountFileSchema = fileTextSchema.transform((text, context) => {
  const serviceAccount = serviceAccountSchema.safeParse(parseJsonLine(text)).data;
  if (serviceAccount) return serviceAccount;
  context.addIssue(
    'must name a service account key with project_id, client_email and an RSA private_key, not google-services.json',
  );
  return z.NEVER;
});
