import { getContrastRatio } from './colors';
import { getPlaceholderArt } from './placeholderArt';
import { themes } from './themes';

function listArt(theme, buildDoll) {
  return Array.from({ length: 300 }, (_, index) => getPlaceholderArt(theme, buildDoll(index)));
}

function countDistinct(values) {
  return new Set(values).size;
}

test('one brand uses a family of three tints', () => {
  const art = listArt(themes.walnut, (index) => ({ brand: 'Pipwillow', title: `Doll ${index}` }));

  expect(countDistinct(art.map(({ figureColor }) => figureColor))).toBe(3);
});

test('the titles of one brand use every combination of tint and silhouette', () => {
  const art = listArt(themes.walnut, (index) => ({ brand: 'Pipwillow', title: `Doll ${index}` }));

  expect(countDistinct(art.map((entry) => entry.figureColor + entry.silhouettePath))).toBe(12);
});

test.each(Object.values(themes))('the label is legible on every tint in $name', (theme) => {
  const art = listArt(theme, (index) => ({ brand: `Brand ${index}`, title: 'Apple Girl' }));

  const ratios = art.map((entry) => getContrastRatio(entry.labelColor, entry.bottomColor));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
