import { createFakeReceipt } from '../../dev/functions/fakeReceipts';
import { getFunctionUrl } from '../../dev/projectId';
import { readStackAddress } from '../../dev/stack/readStackAddress';
import { callFunction, createTestAccount, readDocument } from '../helpers/accounts';
import { buildCatalogFields, buildItem, createTestId } from '../helpers/builders';
import { waitUntil } from '../helpers/waitUntil';

const MEDIA_URL = getFunctionUrl(readStackAddress(), 'media');

test.each(['createDoll', 'updateDoll', 'validatePurchase', 'deleteAccount'])(
  '%s refuses a guest',
  async (functionName) => {
    await expect(callFunction(null, functionName, {})).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  },
);

test.each([
  ['no token', {}],
  ['a malformed token', { Authorization: 'Bearer token' }],
])('media refuses %s', async (_description, headers) => {
  const uploadUrl = `${MEDIA_URL}/${createTestId()}?purpose=catalog`;

  const response = await fetch(uploadUrl, { method: 'PUT', headers });

  expect(response.status).toBe(401);
});

test("media answers a browser's preflight request", async () => {
  const response = await fetch(`${MEDIA_URL}/${createTestId()}`, {
    method: 'OPTIONS',
    headers: { Origin: 'https://vitrine.example', 'Access-Control-Request-Method': 'PUT' },
  });

  expect(response.headers.get('Access-Control-Allow-Methods')).toContain('PUT');
});

test("createDoll's refusal carries the message for the user", async () => {
  const fields = buildCatalogFields({ title: '' });
  const request = { dollId: createTestId(), fields, status: 'owned' };

  await expect(
    callFunction(await createTestAccount(), 'createDoll', request),
  ).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    details: { userMessage: 'Enter a title.' },
  });
});

test("updateDoll triggers the propagation to another owner's item", async () => {
  const item = buildItem({ title: createTestId(), year: 1997 });
  const owner = await createTestAccount({ items: [item] });

  await callFunction(await createTestAccount(), 'updateDoll', {
    dollId: item.dollId,
    expectedVersion: 1,
    fields: { ...item.catalogDoll, year: 1998 },
  });

  await waitUntil(async () => {
    const { catalogDoll } = await readDocument(`users/${owner.uid}/items/${item.dollId}`);
    expect(catalogDoll).toMatchObject({ year: 1998, version: 2 });
  });
});

test("the dev entry's validatePurchase accepts a fake receipt", async () => {
  const account = await createTestAccount();

  await callFunction(account, 'validatePurchase', createFakeReceipt('themes', createTestId()));

  expect(await readDocument(`users/${account.uid}/entitlements/themes`)).toBeDefined();
});

test("deleteAccount deletes the caller's data", async () => {
  const account = await createTestAccount({ profile: {} });

  expect(await callFunction(account, 'deleteAccount', {})).toEqual({});
  expect(await readDocument(`users/${account.uid}`)).toBeUndefined();
});
