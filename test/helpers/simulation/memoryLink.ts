import type { Item } from '@vitrine/domain';
import { delay } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import type { ItemPage, RemoteAccount } from '../../../packages/client/src/sync/remoteAccount';
import { createEmitter } from '../fakes/createEmitter';
import type { MemoryServer } from './memoryServer';

export const PAGE_SIZE = 3;
const LATENCY_MS = 20;
/** Android's limit per host. A transaction reads each item in its own request. */
const CONCURRENT_READ_COUNT = 5;

/** `losingAcknowledgements` applies edits but drops the response. */
export type LinkMode = 'connected' | 'reset' | 'stalled' | 'losingAcknowledgements';

/** The connection between one device and a memory server. */
export function createMemoryLink(server: MemoryServer) {
  const disconnections = createEmitter<LinkMode>();
  const link = {
    mode: 'connected' as LinkMode,
    /** The server denies each transaction that edits this doll. */
    refusedDollId: null as string | null,
    /** Added to each round trip of a transaction. */
    transactionDelayMs: 0,
    /** Added to each page of items. */
    pageTransferMs: 0,
    readItemCount: 0,
    /** The link resets once this many items have been read. */
    maxReadItemCount: Infinity,
    setMode(mode: LinkMode) {
      link.mode = mode;
      if (mode === 'reset' || mode === 'stalled') disconnections.emit(mode);
    },
  };

  async function transmit<Value>(handleRequest: () => Value): Promise<Value> {
    if (link.mode === 'stalled') await new Promise(() => undefined);
    await delay(LATENCY_MS);
    if (link.mode === 'reset' || link.readItemCount >= link.maxReadItemCount) {
      throw new TypeError('Connection reset');
    }
    const response = handleRequest();
    await delay(LATENCY_MS);
    return response;
  }

  async function loadPage(cursor: number, previous?: Item): Promise<ItemPage> {
    if (link.pageTransferMs > 0) await delay(link.pageTransferMs);
    const isAfterPrevious = ({ syncedAt, dollId }: Item) =>
      !previous ||
      syncedAt > previous.syncedAt ||
      (syncedAt === previous.syncedAt && dollId > previous.dollId);
    return transmit(() => {
      const items = server.listItemsAfter(cursor).filter(isAfterPrevious).slice(0, PAGE_SIZE);
      link.readItemCount += items.length;
      const isFull = items.length === PAGE_SIZE;
      return { items, loadNextPage: isFull ? () => loadPage(cursor, items.at(-1)) : null };
    });
  }

  const remote: Omit<RemoteAccount, 'addItem'> = {
    getServerTime: () => transmit(() => Date.now()),
    loadProfile: () => transmit(() => server.profile),
    saveProfile: (changes) =>
      transmit(() => {
        server.profile = { ...server.profile, ...changes };
      }),
    loadProducts: () => transmit(() => server.products),
    loadItemPage: loadPage,

    async applyEdits(edits, signal) {
      const roundTripCount = Math.ceil(edits.length / CONCURRENT_READ_COUNT) + 1;
      if (link.transactionDelayMs > 0) await delay(roundTripCount * link.transactionDelayMs);
      signal.throwIfAborted();
      return transmit(() => {
        if (edits.some((edit) => edit.dollId === link.refusedDollId)) {
          throw new FirebaseError('permission-denied', 'Denied');
        }
        const outcomes = edits.map(server.applyEdit);
        if (link.mode === 'losingAcknowledgements') throw new TypeError('Connection reset');
        return outcomes;
      });
    },

    listenForChanges(cursor, { onItems, onConnect, onInterrupt }) {
      if (link.mode === 'reset' || link.mode === 'stalled') {
        setTimeout(onInterrupt);
      } else {
        onItems(server.listItemsAfter(cursor));
        onConnect();
      }
      const stopWrites = server.subscribeToWrites((item) => {
        if (item.syncedAt > cursor) onItems([item]);
      });
      const stopDisconnections = disconnections.subscribe(onInterrupt);
      return () => {
        stopWrites();
        stopDisconnections();
      };
    },
  };

  return Object.assign(link, { remote: remote as RemoteAccount });
}
