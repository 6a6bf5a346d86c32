import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 250;

/** Yields the results of `query` in pages, so that memory use is independent of their number. */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
