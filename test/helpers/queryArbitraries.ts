import { CONDITIONS, FIELDS, listFilterOperators } from '@vitrine/domain';
import fc from 'fast-check';
import { buildItem } from './builders';

export const SEED = 19590309;

// Small pools make ties, equal values and inclusive bounds frequent.
const wordArbitrary = fc.constantFrom(
  ...['The', 'a', 'Cécile', 'cecile', 'ROSE', 'rose', '#2', '14', 'Алёнка', 'こけし'],
);
const textArbitrary = fc
  .array(wordArbitrary, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const dateArbitrary = fc.constantFrom('2023-12-31', '2024-01-01', '2024-02-29', '2024-03-01');

const FILTER_VALUE_ARBITRARIES = {
  text: textArbitrary,
  longText: textArbitrary,
  year: fc.integer({ min: 1997, max: 2001 }),
  integer: fc.integer({ min: 1, max: 3 }),
  money: fc.constantFrom(0, 1, 4000, 12000),
  date: dateArbitrary,
  timestamp: dateArbitrary,
  condition: fc.constantFrom(...CONDITIONS),
};

const timestampArbitrary = fc
  .tuple(dateArbitrary, fc.constantFrom('00:00:00.000', '12:00:00.000', '23:59:59.999'))
  .map(([date, time]) => new Date(`${date}T${time}`).getTime());

function createFieldArbitrary({ name, kind }) {
  if (kind === 'timestamp') return timestampArbitrary;
  const isOptional = listFilterOperators(name).includes('empty');
  const valueArbitrary = FILTER_VALUE_ARBITRARIES[kind];
  return isOptional ? fc.option(valueArbitrary, { freq: 3 }) : valueArbitrary;
}

export const itemArbitrary = fc
  .record({
    dollId: fc.uuid(),
    ...Object.fromEntries(FIELDS.map((field) => [field.name, createFieldArbitrary(field)])),
  })
  .map(buildItem);

export const itemsArbitrary = fc.uniqueArray(itemArbitrary, {
  selector: (item) => item.dollId,
  maxLength: 30,
  size: 'max',
});

function createFilterArbitrary({ name: field, kind }, op) {
  const valueArbitrary = FILTER_VALUE_ARBITRARIES[kind];
  if (op === 'empty') return fc.constant({ field, op });
  if (op !== 'between') return valueArbitrary.map((value) => ({ field, op, value }));
  return fc
    .tuple(fc.option(valueArbitrary), fc.option(valueArbitrary))
    .filter(([start, end]) => (start === null || end === null ? start !== end : start <= end))
    .map((value) => ({ field, op, value }));
}

export const filterArbitrary = fc.oneof(
  ...FIELDS.flatMap((field) =>
    listFilterOperators(field.name).map((op) => createFilterArbitrary(field, op)),
  ),
);

export const sortArbitrary = fc.record({
  field: fc.constantFrom(...FIELDS.map((field) => field.name)),
  direction: fc.constantFrom('ascending', 'descending'),
});

export const searchTextArbitrary = fc
  .tuple(textArbitrary, fc.nat(12))
  .map(([text, length]) => text.slice(0, length));
