import {readFileSync} from 'node:fs';
import {Environment as AppStoreEnvironment} from '@apple/app-store-server-library';
import {JWT} from 'google-auth-library';
import {number, object, string} from 'yup';
import {type Environment, parseEnvironment} from '../configuration';
import {AppStoreVerifier} from './appStoreVerifier';
import {GooglePlayVerifier} from './googlePlayVerifier';
import type {ReceiptVerifiers} from './receiptVerifier';

const APPLICATION_ID = 'com.switchback.app';
const GOOGLE_PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const storeConfigurationSchema = object({
  APP_STORE_ROOT_CERTIFICATE_FILE: string(),
  APP_STORE_APP_ID: number()
    .integer()
    .when('APP_STORE_ROOT_CERTIFICATE_FILE', {
      is: Boolean,
      then: schema => schema.required(),
    }),
  APP_STORE_ENVIRONMENT: string()
    .oneOf([
      AppStoreEnvironment.PRODUCTION,
      AppStoreEnvironment.SANDBOX,
    ] as const)
    .default(AppStoreEnvironment.PRODUCTION),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: string(),
});

function createGooglePlayVerifier(keyFilePath: string): GooglePlayVerifier {
  const serviceAccount = new JWT({scopes: GOOGLE_PLAY_SCOPE});
  serviceAccount.fromJSON(JSON.parse(readFileSync(keyFilePath, 'utf8')));
  return new GooglePlayVerifier({
    apiUrl: GOOGLE_PLAY_API_URL,
    packageName: APPLICATION_ID,
    getAuthorizationHeaders: () => serviceAccount.getRequestHeaders(),
  });
}

/** Returns a verifier for each store that `environment` configures. */
export function createReceiptVerifiers(
  environment: Environment,
): ReceiptVerifiers {
  const configuration = parseEnvironment(storeConfigurationSchema, environment);
  const verifiers: ReceiptVerifiers = {};
  if (configuration.APP_STORE_ROOT_CERTIFICATE_FILE) {
    verifiers.appStore = new AppStoreVerifier({
      rootCertificate: readFileSync(
        configuration.APP_STORE_ROOT_CERTIFICATE_FILE,
      ),
      environment: configuration.APP_STORE_ENVIRONMENT,
      bundleId: APPLICATION_ID,
      appAppleId: configuration.APP_STORE_APP_ID,
    });
  }
  if (configuration.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE) {
    verifiers.googlePlay = createGooglePlayVerifier(
      configuration.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    );
  }
  return verifiers;
}
