import { buildDoll } from '../../../../test/helpers/builders';
import { createDuplicateSearchText, findLikelyDuplicates } from './likelyDuplicates';

const draft = { title: 'The Holiday Angel', brand: '', year: '', stockNumber: '' };

test('the search leaves out articles', () => {
  expect(createDuplicateSearchText(draft)).toBe('holiday angel');
});

test('there is no search while the title is too short', () => {
  expect(createDuplicateSearchText({ ...draft, title: 'The H', brand: 'Amara' })).toBe('');
});

test('another stock number is a variant and no duplicate', () => {
  const dolls = ['17832', '17833', null].map((stockNumber) => buildDoll({ stockNumber }));

  expect(findLikelyDuplicates({ ...draft, stockNumber: '17833' }, dolls)).toEqual(dolls.slice(1));
});

test('a partly typed year keeps its matches', () => {
  const dolls = [buildDoll({ year: 1998 }), buildDoll({ year: 2004 })];

  expect(findLikelyDuplicates({ ...draft, year: '19' }, dolls)).toEqual([dolls[0]]);
});

test('the closest title comes first', () => {
  const dolls = [
    buildDoll({ title: 'Holiday Angel in Gold' }),
    buildDoll({ title: 'Holiday Angel' }),
  ];

  expect(findLikelyDuplicates(draft, dolls)[0]).toBe(dolls[1]);
});
