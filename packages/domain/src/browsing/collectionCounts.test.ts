import { listCountFigures } from './collectionCounts';

test('a count of 1 has a singular label', () => {
  const counts = { dollCount: 1, pieceCount: 2, brandCount: 1, wishlistCount: 0 };

  const labels = listCountFigures(counts).map(({ label }) => label);

  expect(labels).toEqual(['Doll', 'Pieces', 'Brand', 'On wishlist']);
});
