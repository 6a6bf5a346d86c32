import { buildCatalogFields } from '../../../../test/helpers/builders';
import { createCatalogFormSchema, createCatalogFormValues } from './catalogForm';
import { pickEditedFields } from './editedFields';

const schema = createCatalogFormSchema(2026);

function parseForm(values) {
  return schema.safeParse({ ...createCatalogFormValues(buildCatalogFields()), ...values });
}

test('text is trimmed and blank text is empty', () => {
  const { data } = parseForm({ title: ' Violet ', line: '   ', year: ' 1998 ' });

  expect(data).toMatchObject({ title: 'Violet', line: null, year: 1998 });
});

test('a year in full-width digits is accepted', () => {
  expect(parseForm({ year: '１９９８' }).data.year).toBe(1998);
});

test.each([
  [{ title: '  ' }, 'Enter a title.'],
  [{ brand: '' }, 'Enter a brand.'],
  [{ title: 'x'.repeat(201) }, 'Use at most 200 characters.'],
  [{ notes: 'x'.repeat(5001) }, 'Use at most 5,000 characters.'],
  [{ year: '1799' }, 'Enter a year from 1800 to 2027.'],
  [{ year: '2028' }, 'Enter a year from 1800 to 2027.'],
  [{ year: '199x' }, 'Enter a year from 1800 to 2027.'],
  [{ year: '2e3' }, 'Enter a year from 1800 to 2027.'],
])('invalid input %# is a field error', (values, expectedMessage) => {
  expect(parseForm(values).error.issues[0].message).toBe(expectedMessage);
});

test('an untouched field with stored outer whitespace is not an edit', () => {
  const initialValues = createCatalogFormValues(buildCatalogFields({ notes: 'Boxed.\n' }));
  const currentValues = { ...initialValues, title: 'Violet' };

  const editedFields = pickEditedFields(schema.parse(currentValues), initialValues, currentValues);

  expect(editedFields).toEqual({ title: 'Violet' });
});
