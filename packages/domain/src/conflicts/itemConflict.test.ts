import { buildItem } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { describeItemConflict, listStoredFieldsToKeep } from './itemConflict';

const patch = {
  purchasePriceCents: { old: 1000, new: 4000 },
  storageLocation: { old: null, new: 'Attic' },
};

test('a field changed on both devices shows both values', () => {
  const { rows } = describeItemConflict(
    buildItem({ purchasePriceCents: 2500 }),
    patch,
    testFormatters,
  );

  expect(rows).toMatchObject([
    { label: 'Purchase price', values: { theirs: { text: '$25.00' }, mine: { text: '$40.00' } } },
  ]);
});

test('the rest of the edit is listed too', () => {
  const item = buildItem({ purchasePriceCents: 2500 });

  expect(describeItemConflict(item, patch, testFormatters).otherChanges).toEqual([
    { label: 'Storage location', value: { kind: 'text', text: 'Attic' } },
  ]);
});

test('an edit to a doll removed elsewhere is reported as such', () => {
  const item = buildItem({ purchasePriceCents: 1000, removedAt: 5 });

  expect(describeItemConflict(item, patch, testFormatters)).toMatchObject({
    rows: [],
    isRemovedElsewhere: true,
  });
});

test('only fields chosen as "theirs" keep their stored value', () => {
  expect(listStoredFieldsToKeep(patch, { purchasePriceCents: 'theirs' })).toEqual([
    'purchasePriceCents',
  ]);
});
