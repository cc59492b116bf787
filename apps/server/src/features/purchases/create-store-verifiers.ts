import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AppStoreServerAPIClient, Environment, SignedDataVerifier } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';

import type { PurchaseVerifier, PurchaseVerifiers } from '../../purchase-verifier.ts';
import { createAppleVerifier } from './apple-verifier.ts';
import { createGoogleVerifier } from './google-verifier.ts';

const GOOGLE_TIMEOUT_MS = 10_000;

const appleSettingsSchema = z.object({
  APPLE_APP_ID: z.coerce.number().int(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: z.string(),
  APPLE_ROOT_CERTIFICATE_DIRECTORY: z.string(),
});

export const storeEnvironmentSchema = appleSettingsSchema.partial().extend({
  APP_BUNDLE_ID: z.string().default('app.alphagalsafety'),
  GOOGLE_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

type StoreEnvironment = z.infer<typeof storeEnvironmentSchema>;

/** Creates a verifier for each store that has credentials. */
export function createStoreVerifiers(environment: StoreEnvironment): PurchaseVerifiers {
  return { apple: configureApple(environment), google: configureGoogle(environment) };
}

function configureApple(environment: StoreEnvironment): PurchaseVerifier | undefined {
  const names = appleSettingsSchema.keyof().options;
  const missingNames = names.filter((name) => environment[name] === undefined);
  if (missingNames.length === names.length) return undefined;
  if (missingNames.length > 0)
    throw new Error(`App Store verification also needs ${missingNames.join(', ')}`);

  const settings = appleSettingsSchema.parse(environment);
  const privateKey = readFileSync(settings.APPLE_PRIVATE_KEY_FILE, 'utf8');
  const certificateDirectory = settings.APPLE_ROOT_CERTIFICATE_DIRECTORY;
  const rootCertificates = readdirSync(certificateDirectory)
    .filter((name) => name.endsWith('.cer'))
    .map((name) => readFileSync(path.join(certificateDirectory, name)));
  if (rootCertificates.length === 0)
    throw new Error(`APPLE_ROOT_CERTIFICATE_DIRECTORY has no .cer file: ${certificateDirectory}`);

  // The library's other two environments skip the signature check, and must never be used here.
  return createAppleVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map((name) => ({
      client: new AppStoreServerAPIClient(
        privateKey,
        settings.APPLE_KEY_ID,
        settings.APPLE_ISSUER_ID,
        environment.APP_BUNDLE_ID,
        name,
      ),
      verifier: new SignedDataVerifier(
        rootCertificates,
        true,
        name,
        environment.APP_BUNDLE_ID,
        settings.APPLE_APP_ID,
      ),
    })),
  );
}

function configureGoogle({
  GOOGLE_SERVICE_ACCOUNT_FILE,
  APP_BUNDLE_ID,
}: StoreEnvironment): PurchaseVerifier | undefined {
  if (GOOGLE_SERVICE_ACCOUNT_FILE === undefined) return undefined;
  const credentials = new auth.JWT({
    keyFile: GOOGLE_SERVICE_ACCOUNT_FILE,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });
  return createGoogleVerifier(
    androidpublisher({ version: 'v3', auth: credentials, timeout: GOOGLE_TIMEOUT_MS }),
    APP_BUNDLE_ID,
  );
}
