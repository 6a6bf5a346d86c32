import { buildCatalogFields, createTestId } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { createHistoryEntry, getFieldsAtVersion } from './history';
import { diffCatalogFields } from './revision';

const versions = [
  buildCatalogFields({ year: 1998, imageKey: createTestId() }),
  buildCatalogFields({ year: 1999, imageKey: createTestId() }),
  buildCatalogFields({ year: 2000, edition: 'Gold' }),
];
const revisions = versions
  .map((fields, index) => ({
    version: index + 1,
    userId: 'author',
    createdAt: new Date(2024, 10, 4, 12).getTime(),
    changedFields: diffCatalogFields(versions[index - 1] ?? null, fields),
  }))
  .reverse();

test.each([1, 2, 3])('version %d is rebuilt with its photo', (version) => {
  expect(getFieldsAtVersion(versions[2], revisions, version)).toEqual(versions[version - 1]);
});

test('an entry has the date and the old and new value of each changed field', () => {
  expect(createHistoryEntry(revisions[1], 'author', testFormatters)).toMatchObject({
    heading: 'You edited this doll',
    dateText: 'Nov 4, 2024',
    changes: [
      { label: 'Year', oldValue: { text: '1998' }, newValue: { text: '1999' } },
      { label: 'Photo', oldValue: { imageKeys: [versions[0].imageKey] } },
    ],
  });
});

test.each(['author', null])('the author %s is "Another collector" to anyone else', (userId) => {
  const { heading } = createHistoryEntry({ ...revisions[2], userId }, 'reader', testFormatters);

  expect(heading).toBe('Another collector created this doll');
});
