import { buildCatalogFields } from '../../../../test/helpers/builders';
import { createCatalogSearchTerms, createMatchKey, createSearchPrefixes } from './catalogKeys';

describe('catalog search', () => {
  const prefixes = createSearchPrefixes(
    buildCatalogFields({
      title: 'Happy Holidays® Weihnachtsmarktverkäuferin',
      brand: 'Barbie™',
      year: 1998,
      stockNumber: 'AV-5987',
    }),
  );
  const isMatch = (text) => createCatalogSearchTerms(text).every((term) => term in prefixes);

  test.each(['barbie holidays', 'hol 1998', 'av-5987', 'AV5987', 'weihnachtsmarktverkauferin'])(
    '%j matches',
    (text) => expect(isMatch(text)).toBe(true),
  );

  test('a word that the doll lacks does not match', () => {
    expect(isMatch('barbie 1997')).toBe(false);
  });
});

describe('createMatchKey', () => {
  const createKey = (fields) => createMatchKey(buildCatalogFields(fields));

  test('ignores case, accents and trademark signs', () => {
    expect(createKey({ title: 'CÉCILE™ Rey' })).toBe(createKey({ title: 'cecile rey' }));
  });

  test('separates variants by stock number', () => {
    expect(createKey({ stockNumber: '17832' })).not.toBe(createKey({ stockNumber: '17833' }));
  });

  test('separates titles that consist of symbols', () => {
    expect(createKey({ title: '★' })).not.toBe(createKey({ title: '♥' }));
  });
});
