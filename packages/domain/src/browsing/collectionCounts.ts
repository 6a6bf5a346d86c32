type CollectionCounts = Record<'dollCount' | 'pieceCount' | 'brandCount' | 'wishlistCount', number>;

/** Returns a figure and its label, which is singular for a `count` of 1. */
export function createCountFigure(count: number, singular: string, plural = `${singular}s`) {
  return { label: count === 1 ? singular : plural, value: count.toLocaleString('en-US') };
}

/** Returns the row of counts that Insights shows. */
export function listCountFigures(counts: CollectionCounts) {
  return [
    createCountFigure(counts.dollCount, 'Doll'),
    createCountFigure(counts.pieceCount, 'Piece'),
    createCountFigure(counts.brandCount, 'Brand'),
    createCountFigure(counts.wishlistCount, 'On wishlist', 'On wishlist'),
  ];
}
