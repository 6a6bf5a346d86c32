import { MAX_SHORT_TEXT_LENGTH, MIN_YEAR } from '@vitrine/domain';
import { createDoll } from '../../functions/src/catalog/createDoll';
import { getLatestCurrentYear } from '../../functions/src/catalog/currentYear';
import { buildCatalogFields, buildDoll, createTestId } from '../helpers/builders';
import {
  createCatalogDoll,
  editDoll,
  firestore,
  listRevisions,
  markAsDeleted,
  readFields,
  uploadNewPhoto,
} from './isolatedBackend';

let creatorId;
let editorId;

beforeEach(() => {
  creatorId = createTestId();
  editorId = createTestId();
});

function submitCreation(userId, dollId, overrides = {}, status = 'owned') {
  return createDoll(firestore, userId, { dollId, fields: buildCatalogFields(overrides), status });
}

describe('createDoll', () => {
  test('stores the doll with its derived keys', async () => {
    const doll = await createCatalogDoll(creatorId, { title: ' The Holiday Angel ', year: 1998 });

    expect(await readFields(`catalog/${doll.id}`)).toMatchObject({
      title: 'The Holiday Angel',
      version: 1,
      createdBy: creatorId,
      sortTitle: 'holiday angel',
      matchKey: 'the holiday angel|pipwillow|1998|||',
      searchPrefixes: { hol: true, pipwillow: true, 1998: true },
    });
  });

  test('writes a first revision of the filled fields', async () => {
    const doll = await createCatalogDoll(creatorId);

    const [revision, ...otherRevisions] = await listRevisions(doll.id);
    expect(otherRevisions).toEqual([]);
    expect(revision).toMatchObject({ userId: creatorId, version: 1 });
    expect(revision.changedFields).toEqual({
      title: { old: null, new: doll.title },
      brand: { old: null, new: doll.brand },
    });
  });

  test('adds the doll to the requested list', async () => {
    const { doll } = await submitCreation(creatorId, createTestId(), {}, 'wishlist');

    expect(await readFields(`users/${creatorId}/items/${doll.id}`)).toMatchObject({
      status: 'wishlist',
      catalogDoll: { title: doll.title, version: 1 },
    });
  });

  test.each([
    ['a blank title', { title: '  ' }, 'Enter a title.'],
    ['no brand', { brand: '' }, 'Enter a brand.'],
    ['a long title', { title: 'x'.repeat(MAX_SHORT_TEXT_LENGTH + 1) }, 'Use at most 200'],
    ['an early year', { year: MIN_YEAR - 1 }, 'Enter a year from 1800'],
    ['a late year', { year: getLatestCurrentYear() + 2 }, 'Enter a year from 1800'],
  ])("refuses %s with the form's message", async (_description, overrides, message) => {
    await expect(createCatalogDoll(creatorId, overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { userMessage: expect.stringContaining(message) },
    });
  });

  test("refuses the ID of another user's doll", async () => {
    const doll = await createCatalogDoll(creatorId);

    await expect(submitCreation(editorId, doll.id)).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('refuses a deleted account', async () => {
    await markAsDeleted(creatorId);

    await expect(createCatalogDoll(creatorId)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('a retried createDoll', () => {
  test('succeeds without a second revision', async () => {
    const doll = await createCatalogDoll(creatorId);

    expect(await submitCreation(creatorId, doll.id)).toEqual({ kind: 'saved', doll });
    expect(await listRevisions(doll.id)).toHaveLength(1);
  });

  test('saves the fields changed between the attempts', async () => {
    const doll = await createCatalogDoll(creatorId, { line: 'Orchard' });

    await submitCreation(creatorId, doll.id, { year: 1998, line: null });

    const item = await readFields(`users/${creatorId}/items/${doll.id}`);
    expect(item.catalogDoll).toMatchObject({ year: 1998, line: null, version: 2 });
  });

  test("keeps the item's personal fields", async () => {
    const doll = await createCatalogDoll(creatorId);
    const itemPath = `users/${creatorId}/items/${doll.id}`;
    await firestore.doc(itemPath).update({ quantity: 3 });

    await submitCreation(creatorId, doll.id, { year: 1998 });

    expect(await readFields(itemPath)).toMatchObject({ quantity: 3 });
  });

  test("keeps another collector's correction of a different field", async () => {
    const doll = await createCatalogDoll(creatorId);
    await editDoll(editorId, doll, { country: 'Japan' });

    const result = await submitCreation(creatorId, doll.id, { year: 1998 });

    expect(result.doll).toMatchObject({ country: 'Japan', year: 1998 });
  });

  test("conflicts with another collector's correction of the same field", async () => {
    const doll = await createCatalogDoll(creatorId);
    await editDoll(editorId, doll, { year: 1997 });

    expect(await submitCreation(creatorId, doll.id, { year: 1998 })).toMatchObject({
      kind: 'versionConflict',
      latestDoll: { year: 1997 },
    });
  });
});

describe('updateDoll', () => {
  test("saves any collector's correction with a revision", async () => {
    const doll = await createCatalogDoll(creatorId, { year: 1997 });

    const result = await editDoll(editorId, doll, { year: 1998 });

    expect(result).toEqual({ kind: 'saved', doll: { ...doll, year: 1998, version: 2 } });
    expect((await listRevisions(doll.id))[1]).toMatchObject({
      userId: editorId,
      changedFields: { year: { old: 1997, new: 1998 } },
    });
  });

  test('replaces the search prefixes and keeps the match key', async () => {
    const doll = await createCatalogDoll(creatorId, { title: 'Apple' });

    await editDoll(editorId, doll, { title: 'Violet' });

    const { searchPrefixes, matchKey } = await readFields(`catalog/${doll.id}`);
    expect([searchPrefixes.violet, searchPrefixes.apple]).toEqual([true, undefined]);
    expect(matchKey).toBe('apple|pipwillow||||');
  });

  test('writes no revision when nothing changed', async () => {
    const doll = await createCatalogDoll(creatorId);

    expect(await editDoll(editorId, doll, {})).toEqual({ kind: 'saved', doll });
    expect(await listRevisions(doll.id)).toHaveLength(1);
  });

  test('reports a retry as saved', async () => {
    const doll = await createCatalogDoll(creatorId);
    const firstResult = await editDoll(editorId, doll, { year: 1998 });

    expect(await editDoll(editorId, doll, { year: 1998 })).toEqual(firstResult);
  });

  test('answers a stale version with the newer values', async () => {
    const doll = await createCatalogDoll(creatorId);
    const { doll: latestDoll } = await editDoll(creatorId, doll, { year: 1997 });

    expect(await editDoll(editorId, doll, { line: 'Orchard' })).toEqual({
      kind: 'versionConflict',
      latestDoll,
    });
  });

  test('ten simultaneous saves give one success, nine conflicts and one revision', async () => {
    const doll = await createCatalogDoll(creatorId);

    const results = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        editDoll(createTestId(), doll, { year: 1990 + index }),
      ),
    );

    expect(results.map(({ kind }) => kind).sort()).toEqual([
      'saved',
      ...Array(9).fill('versionConflict'),
    ]);
    expect((await listRevisions(doll.id)).map(({ version }) => version)).toEqual([1, 2]);
  });

  test('refuses an unknown doll', async () => {
    await expect(editDoll(editorId, buildDoll(), {})).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a deleted account', async () => {
    const doll = await createCatalogDoll(creatorId);
    await markAsDeleted(editorId);

    await expect(editDoll(editorId, doll, { year: 1998 })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('catalog photos', () => {
  async function createDollWithPhoto() {
    return createCatalogDoll(creatorId, { imageKey: await uploadNewPhoto(creatorId, 'catalog') });
  }

  test('changing only the title keeps the photo and lists only the title', async () => {
    const doll = await createDollWithPhoto();

    const result = await editDoll(editorId, doll, { title: 'Violet' });

    expect(result.doll.imageKey).toBe(doll.imageKey);
    expect(Object.keys((await listRevisions(doll.id))[1].changedFields)).toEqual(['title']);
  });

  test('any collector can restore a replaced photo', async () => {
    const doll = await createDollWithPhoto();
    const imageKey = await uploadNewPhoto(editorId, 'catalog');
    const { doll: changedDoll } = await editDoll(editorId, doll, { imageKey });

    const result = await editDoll(createTestId(), changedDoll, { imageKey: doll.imageKey });

    expect(result.doll).toMatchObject({ imageKey: doll.imageKey, version: 3 });
  });

  describe.each([
    ['createDoll', (imageKey) => createCatalogDoll(editorId, { imageKey })],
    [
      'updateDoll',
      async (imageKey) => editDoll(editorId, await createCatalogDoll(creatorId), { imageKey }),
    ],
  ])('%s', (_functionName, attachPhoto) => {
    test.each([
      ['an unknown key', createTestId],
      ["another user's upload", () => uploadNewPhoto(creatorId, 'catalog')],
      ["another doll's photo", async () => (await createDollWithPhoto()).imageKey],
      ["the caller's personal photo", () => uploadNewPhoto(editorId, 'personal')],
    ])('refuses %s', async (_description, getKey) => {
      await expect(attachPhoto(await getKey())).rejects.toMatchObject({
        code: 'failed-precondition',
      });
    });
  });
});
