import { getCardPose, getSnapIndex } from './coverflowGeometry';

test.each([
  ['a slow release snaps back to the nearest card', 3.3, 0, 3],
  ['a short flick reaches the next card', 3.1, 1.6, 4],
  ['a short flick backwards reaches the previous card', 2.9, -1.6, 2],
  ['a fast fling passes several cards', 3, 20, 7],
  ['a fling stops at the last card', 8, 50, 9],
  ['a fling stops at the first card', 1, -50, 0],
])('%s', (_name, position, velocity, expectedIndex) => {
  expect(getSnapIndex(position, velocity, 10)).toBe(expectedIndex);
});

test('cards on either side mirror each other', () => {
  const { translationInCardWidths, angleDegrees, scale } = getCardPose(2);
  expect(getCardPose(-2)).toEqual({
    translationInCardWidths: -translationInCardWidths,
    angleDegrees: -angleDegrees,
    scale,
  });
});
