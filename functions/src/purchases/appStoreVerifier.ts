import { STORE_PRODUCT_IDS } from '@vitrine/domain';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { STORE_REQUEST_TIMEOUT_MS, type StoreVerifier } from './storeVerifier';

export const appStoreSettingsSchema = z.object({
  bundleId: z.string().min(1),
  issuerId: z.string().min(1),
  keyId: z.string().min(1),
  /** The In-App Purchase key's `.p8` file, as PEM text. */
  privateKey: z.string().min(1),
});
type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

export const APP_STORE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

const TRANSACTION_ID_PATTERN = /^\d+$/;
/** InvalidTransactionIdError, AppTransactionIdNotSupportedError and TransactionIdNotFoundError. */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4000048, 4040010];

const responseBodySchema = z.object({
  signedTransactionInfo: z.string().optional(),
  errorCode: z.number().optional(),
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

type TransactionLookup =
  | { kind: 'found'; transaction: z.infer<typeof transactionSchema> }
  | { kind: 'unknown' | 'unauthorized' };

function createBearerToken({ bundleId, issuerId, keyId, privateKey }: AppStoreSettings): string {
  return jwt.sign({ bid: bundleId }, privateKey, {
    algorithm: 'ES256',
    keyid: keyId,
    issuer: issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
}

async function lookUpTransaction(
  settings: AppStoreSettings,
  baseUrl: string,
  transactionId: string,
): Promise<TransactionLookup> {
  const response = await fetch(`${baseUrl}/inApps/v1/transactions/${transactionId}`, {
    headers: { Authorization: `Bearer ${createBearerToken(settings)}` },
    signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
  });
  if (response.status === 401) return { kind: 'unauthorized' };

  const { signedTransactionInfo, errorCode = 0 } = responseBodySchema.parse(await response.json());
  if (UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode)) return { kind: 'unknown' };
  if (!response.ok || signedTransactionInfo === undefined) {
    throw new Error(`${baseUrl} returned status ${response.status}, errorCode ${errorCode}.`);
  }
  // The JWS comes from Apple over TLS and never from a client, so its signature adds nothing.
  return { kind: 'found', transaction: transactionSchema.parse(jwt.decode(signedTransactionInfo)) };
}

/** Returns the transaction, or null when neither environment has it. */
async function findTransaction(
  settings: AppStoreSettings,
  urls: typeof APP_STORE_URLS,
  transactionId: string,
) {
  const production = await lookUpTransaction(settings, urls.production, transactionId);
  if (production.kind === 'found') return production.transaction;

  // App Review buys in the sandbox, and production can answer 401 until the app is released.
  const sandbox = await lookUpTransaction(settings, urls.sandbox, transactionId);
  if (sandbox.kind === 'found') return sandbox.transaction;
  if (production.kind === 'unknown' && sandbox.kind === 'unknown') return null;
  throw new Error(`The App Store Server API refused key ${settings.keyId} with status 401.`);
}

/** Creates the verifier that calls Get Transaction Info of the App Store Server API. */
export function createAppStoreVerifier(
  settings: AppStoreSettings,
  urls: typeof APP_STORE_URLS,
): StoreVerifier {
  return async ({ product, token: transactionId }) => {
    if (!TRANSACTION_ID_PATTERN.test(transactionId)) return { kind: 'invalid' };
    const transaction = await findTransaction(settings, urls, transactionId);
    if (transaction?.bundleId !== settings.bundleId) return { kind: 'invalid' };
    if (transaction.productId !== STORE_PRODUCT_IDS[product]) return { kind: 'invalid' };
    if (transaction.revocationDate !== undefined) return { kind: 'refunded' };
    // Transaction IDs can be guessed, so only appAccountToken shows whose purchase this is.
    if (!transaction.appAccountToken) return { kind: 'invalid' };
    return {
      kind: 'purchased',
      purchaseId: transaction.originalTransactionId,
      storeTransactionId: transaction.originalTransactionId,
      purchasedAt: transaction.purchaseDate,
      accountToken: transaction.appAccountToken.toLowerCase(),
    };
  };
}
