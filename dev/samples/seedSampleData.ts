import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PRODUCTS, type Item } from '@vitrine/domain';
import { differenceBy } from 'es-toolkit';
import { createDevMediaStore } from '../media/createDevMediaStore';
import { callFunction } from '../seed/callFunction';
import { readDocument, seedEntitlements, seedItems, writeDocuments } from '../seed/seedDocuments';
import { signInTestAccount, type TestAccount } from '../seed/testAccount';
import { readStackAddress } from '../stack/readStackAddress';
import { SAMPLE_LOGIN, SECOND_LOGIN } from '../testLogins';
import { CORRECTED_DOLL_TITLE, getSampleDoll, SAMPLE_PHOTOS } from './sampleDolls';
import { SAMPLE_ITEMS, SECOND_COLLECTOR_ITEMS } from './sampleItems';

const COMPLETION_DOCUMENT_PATH = 'dev/sampleData';
const INCORRECT_YEAR = 1997;

async function uploadSamplePhoto(account: TestAccount, key: string): Promise<void> {
  const fileName = SAMPLE_PHOTOS.find((photo) => photo.key === key)?.fileName;
  const bytes = await readFile(path.join(__dirname, `photos/${fileName}`));
  const store = createDevMediaStore(readStackAddress(), async () => account.firebaseIdToken);
  const result = await store.upload(key, bytes, 'image/jpeg', { purpose: 'catalog' });
  if (result.kind !== 'ok')
    throw new Error(`Uploading ${fileName} gave ${JSON.stringify(result)}.`);
}

async function createSampleDoll(account: TestAccount, item: Item): Promise<void> {
  const { version, ...fields } = item.catalogDoll;
  if (fields.imageKey !== null) await uploadSamplePhoto(account, fields.imageKey);
  await callFunction(account, 'createDoll', {
    dollId: item.dollId,
    fields: fields.title === CORRECTED_DOLL_TITLE ? { ...fields, year: INCORRECT_YEAR } : fields,
    status: item.status,
  });
}

function correctSampleDoll(account: TestAccount): Promise<unknown> {
  const { id, version, ...fields } = getSampleDoll(CORRECTED_DOLL_TITLE);
  return callFunction(account, 'updateDoll', { dollId: id, expectedVersion: version - 1, fields });
}

/**
 * Creates the sample catalog through the callable functions and the `MediaStore`, then the items
 * of the test logins. A stack that already has them is left unchanged.
 */
export async function seedSampleData(): Promise<void> {
  if (await readDocument(COMPLETION_DOCUMENT_PATH)) return;
  console.log('Adding the sample dolls…');
  const sampleAccount = await signInTestAccount(SAMPLE_LOGIN);
  const secondAccount = await signInTestAccount(SECOND_LOGIN);

  // The emulator starts one process per concurrent call, so sequential calls finish sooner.
  for (const item of SAMPLE_ITEMS) await createSampleDoll(sampleAccount, item);
  for (const item of differenceBy(SECOND_COLLECTOR_ITEMS, SAMPLE_ITEMS, ({ dollId }) => dollId)) {
    await createSampleDoll(secondAccount, item);
  }
  await correctSampleDoll(secondAccount);

  await seedItems(sampleAccount.uid, SAMPLE_ITEMS, { includeCatalog: false });
  await seedItems(secondAccount.uid, SECOND_COLLECTOR_ITEMS, { includeCatalog: false });
  await seedEntitlements(sampleAccount.uid, PRODUCTS);
  await writeDocuments([[COMPLETION_DOCUMENT_PATH, { isComplete: true }]]);
}
