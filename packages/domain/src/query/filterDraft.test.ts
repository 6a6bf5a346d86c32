import fc from 'fast-check';
import { filterArbitrary, SEED } from '../../../../test/helpers/queryArbitraries';
import { convertToFilterDraft, createBlankFilterDraft, parseFilterDraft } from './filterDraft';

function parseRange(field, text, endText, separator = '.') {
  return parseFilterDraft({ field, op: 'between', text, endText }, separator);
}

test('a draft without a value is blank', () => {
  expect(parseFilterDraft(createBlankFilterDraft('year'), '.')).toEqual({ kind: 'blank' });
});

test.each([
  ['purchasePriceCents', '$50', '1,250.00', '.', [5000, 125000]],
  ['purchasePriceCents', '24,95', '', ',', [2495, null]],
  ['purchasePriceCents', '', '0', '.', [null, 0]],
  ['year', ' 1998 ', '１９９８', '.', [1998, 1998]],
])('%s from %p to %p with separator %p is the range %j', (field, text, end, separator, value) => {
  expect(parseRange(field, text, end, separator).filter).toEqual({ field, op: 'between', value });
});

test.each([
  ['purchasePriceCents', 'abc', '', 'text', 'Enter an amount like 24.95.'],
  ['purchasePriceCents', '5', '-5', 'endText', 'Enter an amount like 24.95.'],
  ['purchasePriceCents', '200', '50', 'endText', 'Put the lower number first.'],
  ['year', '98', '', 'text', 'Enter a year like 1998.'],
  ['year', '2000', '1990', 'endText', 'Put the earlier year first.'],
  ['quantity', '1.5', '', 'text', 'Enter a whole number.'],
  ['purchaseDate', '2024-03-02', '2024-03-01', 'endText', 'Put the earlier date first.'],
])('%s from %p to %p has an error on %s', (field, text, endText, input, message) => {
  expect(parseRange(field, text, endText)).toEqual({ kind: 'invalid', input, message });
});

test('text over the limit gets a message that names the limit', () => {
  const draft = { ...createBlankFilterDraft('title'), text: 'x'.repeat(201) };
  expect(parseFilterDraft(draft, '.').message).toBe('Use at most 200 characters.');
});

test('a filter opened as a draft parses back to itself', () => {
  fc.assert(
    fc.property(filterArbitrary, fc.constantFrom('.', ','), (filter, separator) => {
      const draft = convertToFilterDraft(filter, separator);
      expect(parseFilterDraft(draft, separator)).toEqual({ kind: 'valid', filter });
    }),
    { seed: SEED },
  );
});
