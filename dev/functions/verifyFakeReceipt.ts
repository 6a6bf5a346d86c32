import type { StoreVerifier } from '../../functions/src/purchases/storeVerifier';
import { FAKE_TOKEN_PATTERN } from './fakeReceipts';

export const verifyFakeReceipt: StoreVerifier = async ({ product, token }) => {
  const [, state, purchaseId] = FAKE_TOKEN_PATTERN.exec(token) ?? [];
  if (state === undefined) return { kind: 'invalid' };
  if (state === 'pending' || state === 'refunded') return { kind: state };
  return {
    kind: 'purchased',
    purchaseId: `${product}:${purchaseId}`,
    storeTransactionId: token,
    purchasedAt: Date.now(),
    accountToken: null,
  };
};
