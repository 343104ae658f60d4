import { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { commaSeparatedSchema, privateKeySchema } from '../oauth/providerRequests';

const certificateSchema = z.string().transform((base64, context) => {
  try {
    return new X509Certificate(Buffer.from(base64, 'base64')).raw;
  } catch {
    context.addIssue('Must be a DER certificate in base64');
    return z.NEVER;
  }
});

export const appStoreSettingsSchema = z.object({
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  APP_STORE_APP_ID: z.coerce.number().int(),
  APPLE_BUNDLE_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATES: commaSeparatedSchema.pipe(z.array(certificateSchema)),
  // Apple's library skips signature checks for its other environments, so they cannot be selected.
  APP_STORE_ENVIRONMENTS: commaSeparatedSchema
    .pipe(z.array(z.enum(['Production', 'Sandbox'])))
    .default(['Production', 'Sandbox']),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
});
export type AppStoreSettings = z.output<typeof appStoreSettingsSchema>;
