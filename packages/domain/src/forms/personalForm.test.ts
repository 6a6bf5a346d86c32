import { EMPTY_PERSONAL_FIELDS } from '../items/item';
import {
  createPersonalFormSchema,
  createPersonalFormValues,
  stepQuantityText,
} from './personalForm';

function parseForm(values, decimalSeparator = '.') {
  const emptyValues = createPersonalFormValues(EMPTY_PERSONAL_FIELDS, decimalSeparator);
  return createPersonalFormSchema(decimalSeparator).safeParse({ ...emptyValues, ...values });
}

function getErrorMessage(values, decimalSeparator?) {
  return parseForm(values, decimalSeparator).error?.issues[0].message;
}

test('an untouched form parses to empty fields', () => {
  expect(parseForm({}).data).toEqual(EMPTY_PERSONAL_FIELDS);
});

test.each([
  ['24,95', ',', 2495],
  ['1.250,00', ',', 125000],
  ['1,250.00', '.', 125000],
  ['$40', '.', 4000],
  ['24,95', '.', 2495],
  ['0', '.', 0],
])('the price %s with the separator "%s" is %d cents', (text, separator, expectedCents) => {
  const { data } = parseForm({ purchasePriceCents: text }, separator);

  expect(data.purchasePriceCents).toBe(expectedCents);
});

test.each([
  ['abc', 'Enter a price like 24.95.'],
  ['12.345', 'Enter a price like 24.95.'],
  ['-5', 'Enter 0 or more.'],
  ['100000000', 'Enter an amount under 100 million.'],
  ['9'.repeat(400), 'Enter an amount under 100 million.'],
])('the invalid amount %# is a field error', (text, expectedMessage) => {
  expect(getErrorMessage({ currentValueCents: text })).toBe(expectedMessage);
});

test('the example amount uses the decimal separator of the locale', () => {
  expect(getErrorMessage({ currentValueCents: 'abc' }, ',')).toBe('Enter a price like 24,95.');
});

test.each(['', '0', '1000', '1.5', 'two'])('the quantity "%s" is a field error', (quantity) => {
  expect(getErrorMessage({ quantity })).toBe('Enter a quantity from 1 to 999.');
});

test('a storage location past the limit names the limit', () => {
  expect(getErrorMessage({ storageLocation: 'x'.repeat(101) })).toBe('Use at most 100 characters.');
});

test('a date that does not exist is a field error', () => {
  expect(getErrorMessage({ purchaseDate: '2023-02-30' })).toBe('Enter a date like 2024-03-01.');
});

test.each(['.', ','])(
  'every field survives opening and saving with the separator "%s"',
  (separator) => {
    const fields = {
      purchasePriceCents: 125000,
      currentValueCents: 5,
      purchaseDate: '2024-03-01',
      storageLocation: 'Hall cabinet',
      condition: 'mint_in_box',
      quantity: 3,
      personalNotes: 'Two\nlines',
    };

    expect(parseForm(createPersonalFormValues(fields, separator), separator).data).toEqual(fields);
  },
);

test.each([
  ['1', 1, '2'],
  ['1', -1, '1'],
  ['999', 1, '999'],
  ['abc', 1, '1'],
])('stepping the quantity "%s" by %d gives "%s"', (text, step, expectedText) => {
  expect(stepQuantityText(text, step)).toBe(expectedText);
});
