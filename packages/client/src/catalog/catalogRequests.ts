import {
  catalogDollSchema,
  catalogRevisionSchema,
  createItem,
  saveDollResponseSchema,
  type CatalogDoll,
  type CatalogFields,
  type CatalogRevision,
  type CreateDollRequest,
  type SaveDollResponse,
  type UpdateDollRequest,
} from '@vitrine/domain';
import {
  collection,
  doc,
  documentId,
  FieldPath,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import type { Operation } from '../requests/sendRequest';
import { unwrapResult } from '../requests/requestResult';
import type { Session } from '../session/session';

// Every function in this module rejects with a `RequestError` when its request fails.

export const CATALOG_PAGE_SIZE = 30;
/** The prefix of the key of every query that reads the catalog. */
export const CATALOG_QUERY_KEY = 'catalog';

export type PageCursor = DocumentSnapshot | null;

export interface DollPage {
  terms: string[];
  dolls: CatalogDoll[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

async function runRequest<Value>(session: Session, operation: Operation<Value>): Promise<Value> {
  return unwrapResult(await session.request(operation));
}

function parseDoll(snapshot: DocumentSnapshot): CatalogDoll {
  return catalogDollSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

function createSearchQuery({ firestore }: Session, terms: string[]) {
  const filters = terms.map((term) => where(new FieldPath('searchPrefixes', term), '==', true));
  // With equality filters, any other order than the document ID needs an index per search term.
  const order = orderBy(terms.length > 0 ? documentId() : 'sortTitle');
  return query(collection(firestore, 'catalog'), ...filters, order);
}

/** Reads one page of the dolls that have all `terms`. Without terms, it browses by title. */
export function searchCatalog(
  session: Session,
  terms: string[],
  cursor: PageCursor,
): Promise<DollPage> {
  return runRequest(session, async () => {
    const start = cursor === null ? [] : [startAfter(cursor)];
    const pageQuery = query(createSearchQuery(session, terms), ...start, limit(CATALOG_PAGE_SIZE));
    const { docs } = await getDocs(pageQuery);
    return { terms, dolls: docs.map(parseDoll), nextCursor: docs[CATALOG_PAGE_SIZE - 1] ?? null };
  });
}

export function countCatalogMatches(session: Session, terms: string[]): Promise<number> {
  return runRequest(session, async () => {
    const snapshot = await getCount(createSearchQuery(session, terms));
    return snapshot.data().count;
  });
}

export function readDoll(session: Session, dollId: string): Promise<CatalogDoll> {
  return runRequest(session, async () =>
    parseDoll(await getDoc(doc(session.firestore, 'catalog', dollId))),
  );
}

/** Reads one page of revisions, from `maxVersion` down. */
export function readRevisions(
  session: Session,
  dollId: string,
  maxVersion: number,
): Promise<CatalogRevision[]> {
  const pageQuery = query(
    collection(session.firestore, 'catalog', dollId, 'revisions'),
    where('version', '<=', maxVersion),
    orderBy('version', 'desc'),
    limit(CATALOG_PAGE_SIZE),
  );
  return runRequest(session, async () => {
    const { docs } = await getDocs(pageQuery);
    return docs.map((snapshot) => {
      const data = snapshot.data();
      return catalogRevisionSchema.parse({ ...data, createdAt: data.createdAt.toMillis() });
    });
  });
}

async function callSaveFunction(
  session: Session,
  name: 'createDoll' | 'updateDoll',
  request: CreateDollRequest | UpdateDollRequest,
): Promise<SaveDollResponse> {
  const response = unwrapResult(await session.callFunction(name, request, saveDollResponseSchema));
  if (response.kind === 'saved') session.showSavedDoll(response.doll);
  void session.queryClient.invalidateQueries({ queryKey: [CATALOG_QUERY_KEY] });
  return response;
}

export async function createCatalogDoll(
  session: Session,
  request: CreateDollRequest,
): Promise<SaveDollResponse> {
  const response = await callSaveFunction(session, 'createDoll', request);
  if (response.kind === 'saved' && !session.itemStore.getState().itemsById.has(request.dollId)) {
    session.showCreatedItems([createItem(response.doll, request.status, Date.now())]);
  }
  return response;
}

/** Replaces the fields of `doll`, unless the catalog holds another version than `doll.version`. */
export function updateCatalogDoll(
  session: Session,
  doll: CatalogDoll,
  fields: CatalogFields,
): Promise<SaveDollResponse> {
  return callSaveFunction(session, 'updateDoll', {
    dollId: doll.id,
    expectedVersion: doll.version,
    fields,
  });
}
