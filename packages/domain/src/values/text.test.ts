import { formatCount, tokenizeText } from './text';

test.each([
  ['Cécile Rey', ['cecile', 'rey']],
  ['Happy Holidays® Barbie™', ['happy', 'holidays', 'barbie']],
  ["Nana’s Hot Skatin'", ['nanas', 'hot', 'skatin']],
  ['Straße Søren', ['strasse', 'soren']],
  ['AV-5987 #2', ['av', '5987', '2']],
  ['Κούκλα', ['κουκλα']],
  ['リカちゃん バービー', ['リカちゃん', 'バービー']],
  ['  —  ', []],
])('tokenizeText splits %j into %j', (text, expectedWords) => {
  expect(tokenizeText(text)).toEqual(expectedWords);
});

test.each([
  [1, '1 doll'],
  [1200, '1,200 dolls'],
])('formatCount formats %d as %j', (count, expectedText) => {
  expect(formatCount(count, 'doll')).toBe(expectedText);
});
