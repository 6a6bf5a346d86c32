import {
  MAX_CATALOG_EDITS_PER_HOUR,
  MAX_IMPORTED_DOLLS_PER_DAY,
  MAX_UPLOADS_PER_HOUR,
} from '@vitrine/domain';
import { MINUTE_MS } from '../../functions/src/common/durations';
import { consumeRateLimit, getRateCounterReference } from '../../functions/src/common/rateLimit';
import { createTestId } from '../helpers/builders';
import { createCatalogDoll, editDoll, firestore, uploadNewPhoto } from './isolatedBackend';

let userId;

beforeEach(() => {
  userId = createTestId();
});

function setCounter(action, count, windowEndsAt = Date.now() + 20 * MINUTE_MS) {
  return getRateCounterReference(firestore, userId, action).set({ count, windowEndsAt });
}

describe.each([
  ['createDoll', 'catalogEdit', MAX_CATALOG_EDITS_PER_HOUR, () => createCatalogDoll(userId)],
  [
    'updateDoll',
    'catalogEdit',
    MAX_CATALOG_EDITS_PER_HOUR,
    async () => editDoll(userId, await createCatalogDoll(createTestId()), { year: 1998 }),
  ],
  ['an upload', 'upload', MAX_UPLOADS_PER_HOUR, () => uploadNewPhoto(userId, 'catalog')],
])('%s', (_description, action, maxCount, sendRequest) => {
  test('is refused after the last allowed request, with the time to retry', async () => {
    const retryAt = Date.now() + 20 * MINUTE_MS;
    await setCounter(action, maxCount - 1, retryAt);
    await sendRequest();

    await expect(sendRequest()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { retryAt, userMessage: expect.stringMatching(/600 .* Try again in 20 minutes/) },
    });
  });

  test('is allowed again in the next window', async () => {
    await setCounter(action, maxCount, Date.now() - 1);

    await expect(sendRequest()).resolves.toBeDefined();
  });
});

test('a save without a change is not counted', async () => {
  const doll = await createCatalogDoll(userId);
  await setCounter('catalogEdit', MAX_CATALOG_EDITS_PER_HOUR);

  expect(await editDoll(userId, doll, {})).toMatchObject({ kind: 'saved' });
});

test('a request that counts several dolls is refused whole', async () => {
  const importDolls = (count) =>
    firestore.runTransaction((transaction) =>
      consumeRateLimit(firestore, transaction, { userId, action: 'importedDoll', count }),
    );
  await importDolls(MAX_IMPORTED_DOLLS_PER_DAY - 1);

  await expect(importDolls(2)).rejects.toMatchObject({
    details: {
      userMessage:
        'You have reached the limit of 25,000 imported dolls a day. Try again in 24 hours.',
    },
  });
});
