import { buildCatalogFields } from '../../../../test/helpers/builders';
import { testFormatters } from '../../../../test/helpers/formatters';
import { listCatalogConflictRows, mergeCatalogFields } from './catalogConflict';

function buildConflict({ mine, theirs }) {
  const base = buildCatalogFields({ year: 1998, edition: 'Numbered' });
  return { base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } };
}

test('a field that the user did not touch keeps the newer value', () => {
  const conflict = buildConflict({ mine: { year: 1997 }, theirs: { edition: 'Holiday' } });

  expect(mergeCatalogFields(conflict, {})).toMatchObject({ year: 1997, edition: 'Holiday' });
});

test("a field that both changed defaults to the user's value", () => {
  const conflict = buildConflict({ mine: { year: 1997 }, theirs: { year: 1999 } });

  expect(mergeCatalogFields(conflict, {}).year).toBe(1997);
});

test('a choice overrides the default', () => {
  const conflict = buildConflict({ mine: { year: 1997 }, theirs: { year: 1999 } });

  expect(mergeCatalogFields(conflict, { year: 'theirs' }).year).toBe(1999);
});

test('the prompt lists each field that the other edit changed', () => {
  const conflict = buildConflict({
    mine: { year: 1997, country: 'Japan' },
    theirs: { year: 1999, edition: null },
  });

  expect(listCatalogConflictRows(conflict, testFormatters)).toMatchObject([
    {
      label: 'Year',
      defaultSide: 'mine',
      values: { theirs: { text: '1999' }, mine: { text: '1997' } },
    },
    { label: 'Edition', defaultSide: 'theirs', values: { theirs: { kind: 'empty' } } },
  ]);
});

test('the same change by both is no conflict', () => {
  const conflict = buildConflict({ mine: { year: 1999 }, theirs: { year: 1999 } });

  expect(listCatalogConflictRows(conflict, testFormatters)).toEqual([]);
});
