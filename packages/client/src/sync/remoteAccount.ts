import type { Item, ItemEdit, ItemStatus, Product, Profile } from '@vitrine/domain';
import type { Unsubscribe } from '../clientOptions';

export interface ItemPage {
  items: Item[];
  /** Null on the last page. */
  loadNextPage: (() => Promise<ItemPage>) | null;
}

export interface EditOutcome {
  kind: 'saved' | 'conflict';
  edit: ItemEdit;
  /** The stored item after the transaction, with the `syncedAt` that the transaction read. */
  item: Item;
}

export interface AddItemOutcome {
  /** `duplicate`: the account already has the doll, and nothing was written. */
  kind: 'added' | 'duplicate';
  item: Item;
}

export interface RemoteListeners {
  onProfile(profile: Profile): void;
  onProducts(products: Product[]): void;
  /** Receives the items that changed since the previous call. */
  onItems(items: Item[]): void;
  /** The listeners have their first result from the server. */
  onConnect(): void;
  /** The listeners lost their connection, or more items changed than they are meant to carry. */
  onInterrupt(): void;
}

/** The server's copy of one account. Every method throws when its request fails. */
export interface RemoteAccount {
  /** Resolves to a time that the server's clock has already passed, in epoch milliseconds. */
  getServerTime(): Promise<number>;
  /** Creates the profile from `defaultProfile` if the account has none. */
  loadProfile(defaultProfile: Profile): Promise<Profile>;
  saveProfile(changes: Partial<Profile>): Promise<void>;
  loadProducts(): Promise<Product[]>;
  /** Loads the items with `syncedAt` after `cursor`, in ascending `syncedAt` order. */
  loadItemPage(cursor: number): Promise<ItemPage>;
  listenForChanges(cursor: number, listeners: RemoteListeners): Unsubscribe;
  /** Applies `edits`, each to a different doll, in one transaction. */
  applyEdits(edits: ItemEdit[], signal: AbortSignal): Promise<EditOutcome[]>;
  addItem(dollId: string, status: ItemStatus, signal: AbortSignal): Promise<AddItemOutcome>;
}
