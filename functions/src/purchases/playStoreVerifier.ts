import { STORE_PRODUCT_IDS } from '@vitrine/domain';
import { z } from 'zod';
import { STORE_REQUEST_TIMEOUT_MS, type StoreVerifier } from './storeVerifier';

export const playStoreSettingsSchema = z.object({ packageName: z.string().min(1) });

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
export const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

interface PlayStoreOptions extends z.infer<typeof playStoreSettingsSchema> {
  apiUrl: string;
  getAccessToken: () => Promise<string>;
}

// The token becomes a path segment, which must not be "." or "..".
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 } as const;
const NOT_ACKNOWLEDGED = 0;

const productPurchaseSchema = z.object({
  purchaseState: z.enum(PURCHASE_STATES),
  acknowledgementState: z.int(),
  purchaseTimeMillis: z.coerce.number(),
  productId: z.string().optional(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

/** Tells whether an error response concerns the token, and not the server's own settings. */
function isTokenError(status: number, responseText: string): boolean {
  if (status === 404) return responseText.includes('purchaseTokenNotFound');
  return status === 400 || status === 410;
}

/** Creates the verifier that calls `purchases.products` of the Google Play Developer API. */
export function createPlayStoreVerifier(options: PlayStoreOptions): StoreVerifier {
  const { apiUrl, packageName, getAccessToken } = options;
  const productsUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/products`;

  async function sendRequest(url: string, request: RequestInit) {
    const response = await fetch(url, {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  }

  async function acknowledgePurchase(purchaseUrl: string) {
    const { ok, status, text } = await sendRequest(`${purchaseUrl}:acknowledge`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{}',
    });
    if (!ok) throw new Error(`purchases.products.acknowledge returned status ${status}: ${text}`);
  }

  return async ({ product, token }) => {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return { kind: 'invalid' };
    const productId = STORE_PRODUCT_IDS[product];
    // Google refuses a token of another package or product than the URL names.
    const purchaseUrl = `${productsUrl}/${productId}/tokens/${token}`;
    const { ok, status, text } = await sendRequest(purchaseUrl, { method: 'GET' });
    if (isTokenError(status, text)) return { kind: 'invalid' };
    if (!ok) throw new Error(`purchases.products.get returned status ${status}: ${text}`);

    const purchase = productPurchaseSchema.parse(JSON.parse(text));
    if ((purchase.productId ?? productId) !== productId) return { kind: 'invalid' };
    if (purchase.purchaseState === PURCHASE_STATES.pending) return { kind: 'pending' };
    if (purchase.purchaseState === PURCHASE_STATES.cancelled) return { kind: 'refunded' };
    return {
      kind: 'purchased',
      purchaseId: token,
      storeTransactionId: purchase.orderId ?? token,
      purchasedAt: purchase.purchaseTimeMillis,
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
      // Google refunds a purchase that is not acknowledged within three days.
      acknowledge:
        purchase.acknowledgementState === NOT_ACKNOWLEDGED
          ? () => acknowledgePurchase(purchaseUrl)
          : undefined,
    };
  };
}
