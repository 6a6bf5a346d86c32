import { getContrastRatio, mixColors, withOpacity } from './colors';

test('withOpacity replaces an existing alpha channel', () => {
  expect(withOpacity('#24180E8C', 0.2)).toBe('#24180E33');
});

test('mixColors interpolates each channel', () => {
  expect(mixColors('#000000', '#FF0A64', 0.5)).toBe('#800532');
});

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
])('the contrast ratio of %s and %s is %d', (firstColor, secondColor, expected) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(expected);
});
