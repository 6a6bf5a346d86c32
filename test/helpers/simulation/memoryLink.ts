import type { Item } from '@vitrine/domain';
import { delay } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import type { ItemPage, RemoteAccount } from '../../../packages/client/src/sync/remoteAccount';
import { createEmitter } from '../fakes/createEmitter';
import type { MemoryServer } from './memoryServer';

export const PAGE_SIZE = 3;
const LATENCY_MS = 20;

/** `losingAcknowledgements` applies edits but drops the response; `refusing` denies edits. */
export type LinkMode = 'connected' | 'reset' | 'stalled' | 'losingAcknowledgements' | 'refusing';

/** The connection between one device and a memory server. */
export function createMemoryLink(server: MemoryServer) {
  const disconnections = createEmitter<void>();
  const link = {
    mode: 'connected' as LinkMode,
    readItemCount: 0,
    /** The link resets once this many items have been read. */
    maxReadItemCount: Infinity,
    setMode(mode: LinkMode) {
      link.mode = mode;
      if (mode === 'reset' || mode === 'stalled') disconnections.emit();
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

  function loadPage(cursor: number, previous?: Item): Promise<ItemPage> {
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

    applyEdits: (edits) =>
      transmit(() => {
        if (link.mode === 'refusing') throw new FirebaseError('permission-denied', 'Denied');
        const outcomes = edits.map(server.applyEdit);
        if (link.mode === 'losingAcknowledgements') throw new TypeError('Connection reset');
        return outcomes;
      }),

    listenForChanges(cursor, { onItems, onInterrupt }) {
      if (link.mode === 'reset' || link.mode === 'stalled') setTimeout(onInterrupt);
      else onItems(server.listItemsAfter(cursor));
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
