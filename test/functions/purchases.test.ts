import { createAccountToken, STORE_PRODUCT_IDS } from '@vitrine/domain';
import { logger } from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { createStoreVerifiers } from '../../functions/src/purchases/createStoreVerifiers';
import { validatePurchase } from '../../functions/src/purchases/validatePurchase';
import { createTestId } from '../helpers/builders';
import { firestore, getBackend, readFields } from './isolatedBackend';
import { APP_ID, startAppStoreMock, startPlayStoreMock } from './storeMocks';

const PURCHASE_TIME = Date.UTC(2024, 2, 1);
const GRANTED = { kind: 'granted' };
const UNAVAILABLE = { code: 'unavailable' };

let appStore;
let playStore;
let buyerId;

beforeEach(async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  [appStore, playStore] = await Promise.all([startAppStoreMock(), startPlayStoreMock()]);
  buyerId = createTestId();
});

afterEach(() => Promise.all([appStore.close(), playStore.close()]));

function buyInAppStore(overrides = {}, environment = appStore.production) {
  const transactionId = String(randomInt(2 ** 40));
  environment.transactions[transactionId] = {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: APP_ID,
    productId: STORE_PRODUCT_IDS.offline,
    purchaseDate: PURCHASE_TIME,
    appAccountToken: createAccountToken(buyerId),
    ...overrides,
  };
  return { store: 'appStore', product: 'offline', token: transactionId };
}

function buyInPlayStore(overrides = {}) {
  const token = `${createTestId()}.AO-J1Oy_K`;
  playStore.purchases[token] = {
    packageName: APP_ID,
    productId: STORE_PRODUCT_IDS.offline,
    orderId: 'GPA.1234-5678',
    purchaseState: 0,
    acknowledgementState: 0,
    purchaseTimeMillis: String(PURCHASE_TIME),
    obfuscatedExternalAccountId: createAccountToken(buyerId),
    ...overrides,
  };
  return { store: 'playStore', product: 'offline', token };
}

function submitReceipt(receipt, userId = buyerId) {
  const verifiers = { appStore: appStore.verifier, playStore: playStore.verifier };
  return validatePurchase(firestore, verifiers, userId, receipt);
}

async function expectNoGrant(receipt, expectedResponse, userId = buyerId) {
  expect(await submitReceipt(receipt, userId)).toMatchObject(expectedResponse);
  expect(await firestore.collection(`users/${userId}/entitlements`).listDocuments()).toEqual([]);
}

const createRejection = (text) => ({ kind: 'rejected', message: expect.stringContaining(text) });
const UNRECOGNIZED = createRejection('does not recognize');
const REFUNDED = createRejection('refunded');
const OTHER_ACCOUNT = createRejection('another Vitrine account');

describe.each([
  ['App Store', buyInAppStore],
  ['Google Play', buyInPlayStore],
])('%s', (_storeName, buyPack) => {
  test('a purchase writes the entitlement', async () => {
    expect(await submitReceipt(buyPack())).toEqual(GRANTED);

    const entitlement = await readFields(`users/${buyerId}/entitlements/offline`);
    expect(entitlement).toMatchObject({
      product: 'offline',
      storeTransactionId: expect.any(String),
    });
    expect(entitlement.purchasedAt.toMillis()).toBe(PURCHASE_TIME);
  });

  test('a second submission is granted too', async () => {
    const receipt = buyPack();
    await submitReceipt(receipt);

    expect(await submitReceipt(receipt)).toEqual(GRANTED);
  });

  test('another account cannot submit the purchase first', async () => {
    await expectNoGrant(buyPack(), OTHER_ACCOUNT, createTestId());
  });

  test("a deleted account's purchase can be restored to one new account", async () => {
    const receipt = buyPack();
    await submitReceipt(receipt);
    await deleteAccount(getBackend(), buyerId);

    expect(await submitReceipt(receipt, createTestId())).toEqual(GRANTED);
    await expectNoGrant(receipt, OTHER_ACCOUNT, createTestId());
  });

  test('a purchase of one pack does not grant another', async () => {
    await expectNoGrant({ ...buyPack(), product: 'themes' }, UNRECOGNIZED);
  });

  test.each(['1234567890', '..', '1/../2?x=', createFakeReceipt('offline', '1').token])(
    'the forged token %s grants nothing',
    async (token) => {
      await expectNoGrant({ ...buyPack(), token }, UNRECOGNIZED);
    },
  );

  test('an unconfigured server grants nothing', async () => {
    const validation = validatePurchase(firestore, createStoreVerifiers({}), buyerId, buyPack());

    await expect(validation).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('App Store', () => {
  test.each([
    ['a refunded purchase', { revocationDate: PURCHASE_TIME + 1 }, REFUNDED],
    ["another app's purchase", { bundleId: 'com.example.other' }, UNRECOGNIZED],
    ['a purchase without an account token', { appAccountToken: undefined }, UNRECOGNIZED],
  ])('%s grants nothing', async (_description, overrides, expectedResponse) => {
    await expectNoGrant(buyInAppStore(overrides), expectedResponse);
  });

  test('a sandbox purchase is found after production', async () => {
    expect(await submitReceipt(buyInAppStore({}, appStore.sandbox))).toEqual(GRANTED);
  });

  test('a sandbox purchase is found while production refuses an unreleased app', async () => {
    appStore.production.failureStatus = 401;

    expect(await submitReceipt(buyInAppStore({}, appStore.sandbox))).toEqual(GRANTED);
  });

  test.each([401, 429, 500])('status %d is no verdict on the purchase', async (status) => {
    appStore.production.failureStatus = status;

    await expect(submitReceipt(buyInAppStore())).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('Google Play', () => {
  test.each([
    ['a pending purchase', { purchaseState: 2 }, { kind: 'pending' }],
    ['a cancelled purchase', { purchaseState: 1 }, REFUNDED],
    ["another app's purchase", { packageName: 'com.example.other' }, UNRECOGNIZED],
  ])('%s is neither granted nor acknowledged', async (_description, overrides, response) => {
    const receipt = buyInPlayStore(overrides);

    await expectNoGrant(receipt, response);
    expect(playStore.purchases[receipt.token].acknowledgementState).toBe(0);
  });

  test('a granted purchase is acknowledged', async () => {
    const receipt = buyInPlayStore();

    await submitReceipt(receipt);

    expect(playStore.purchases[receipt.token].acknowledgementState).toBe(1);
  });

  test('a failed acknowledgement makes the client submit again', async () => {
    playStore.failures.POST = { status: 503 };

    await expect(submitReceipt(buyInPlayStore())).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a promo code purchase serves the first account that submits it', async () => {
    const receipt = buyInPlayStore({ obfuscatedExternalAccountId: undefined, orderId: undefined });

    expect(await submitReceipt(receipt)).toEqual(GRANTED);
    await expectNoGrant(receipt, OTHER_ACCOUNT, createTestId());
  });

  test.each([
    { status: 404, reason: 'purchaseTokenNotFound' },
    { status: 410, reason: 'purchaseTokenNoLongerValid' },
  ])('$reason grants nothing', async (failure) => {
    playStore.failures.GET = failure;

    await expectNoGrant(buyInPlayStore(), UNRECOGNIZED);
  });

  test.each([
    { status: 401, reason: 'permissionDenied' },
    { status: 404, reason: 'applicationNotFound' },
    { status: 503, reason: 'backendError' },
  ])('$reason is no verdict on the purchase', async (failure) => {
    playStore.failures.GET = failure;

    await expect(submitReceipt(buyInPlayStore())).rejects.toMatchObject(UNAVAILABLE);
  });
});
