import { createContext } from 'react';

export interface ItemListMode {
  canEditItems: boolean;
  isSelecting: boolean;
}

/** Spares each tile a subscription to the connection, which changes on every sync. */
export const ItemListContext = createContext<ItemListMode>({
  canEditItems: false,
  isSelecting: false,
});
