import { useVirtualizer } from '@tanstack/react-virtual';
import type { Item, ItemQuery } from '@vitrine/domain';
import { clamp } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type KeyboardEvent,
  type MouseEvent,
} from 'react';

export interface DollListProps {
  items: readonly Item[];
  query: ItemQuery;
  openDollId: string | null;
  onOpenDoll: (dollId: string) => void;
  viewport: Viewport;
}

export interface Viewport {
  element: HTMLElement;
  /** The content width in pixels. */
  width: number;
  /** The root font size in pixels. */
  remSize: number;
}

interface ListGeometry {
  columnCount: number;
  rowHeight: number;
  /** The height above the first row. */
  headerHeight: number;
}

/** Returns the link that opens a doll, while its row is mounted. */
export function findDollLink(dollId: string): HTMLElement | null {
  return document.querySelector(`a[data-doll-id="${CSS.escape(dollId)}"]`);
}

function getTargetDollId({ target }: KeyboardEvent | MouseEvent): string | undefined {
  return (target as Element).closest<HTMLElement>('a[data-doll-id]')?.dataset.dollId;
}

/**
 * Virtualizes rows of dolls, and handles clicks and arrow keys on their links. The handlers sit on
 * the container, so that memoized tiles and rows take no callback that changes with the URL.
 */
export function useVirtualDolls(list: DollListProps, geometry: ListGeometry) {
  const { items, query, openDollId, onOpenDoll, viewport } = list;
  const { columnCount, rowHeight, headerHeight } = geometry;
  const dollIdToFocusRef = useRef<string | null>(null);

  // eslint-disable-next-line react-hooks/incompatible-library -- The site does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: Math.ceil(items.length / columnCount),
    getScrollElement: () => viewport.element,
    estimateSize: () => rowHeight,
    overscan: columnCount === 1 ? 4 : 1,
    paddingStart: headerHeight,
    scrollPaddingStart: headerHeight,
  });

  function findIndex(dollId: string | null | undefined): number {
    return dollId ? items.findIndex((item) => item.dollId === dollId) : -1;
  }

  function scrollToItem(index: number) {
    if (index >= 0) virtualizer.scrollToIndex(Math.floor(index / columnCount));
  }

  useLayoutEffect(() => virtualizer.measure(), [virtualizer, rowHeight]);

  useLayoutEffect(() => {
    viewport.element.scrollTop = 0;
  }, [viewport.element, query]);

  // Opening or closing the panel changes the column count, which moves every tile.
  const revealCurrentDoll = useEffectEvent(() => {
    const focusedDollId = (document.activeElement as HTMLElement | null)?.dataset.dollId;
    scrollToItem(findIndex(openDollId ?? focusedDollId));
  });
  useEffect(() => revealCurrentDoll(), [openDollId, columnCount, rowHeight]);

  // A distant row mounts only after the scroll, so the focus is tried again after each render.
  function applyPendingFocus() {
    const link = dollIdToFocusRef.current && findDollLink(dollIdToFocusRef.current);
    if (!link) return;
    dollIdToFocusRef.current = null;
    link.focus({ preventScroll: true });
  }
  useEffect(applyPendingFocus);

  function handleKeyDown(event: KeyboardEvent) {
    const stepsByKey: Record<string, number> = {
      ArrowLeft: -1,
      ArrowRight: 1,
      ArrowUp: -columnCount,
      ArrowDown: columnCount,
      Home: -items.length,
      End: items.length,
    };
    const step = stepsByKey[event.key];
    const index = findIndex(getTargetDollId(event));
    if (step === undefined || index < 0 || event.altKey || event.metaKey) return;

    event.preventDefault();
    const nextIndex = clamp(index + step, 0, items.length - 1);
    dollIdToFocusRef.current = items[nextIndex]?.dollId ?? null;
    scrollToItem(nextIndex);
    applyPendingFocus();
  }

  function handleClick(event: MouseEvent) {
    const dollId = getTargetDollId(event);
    // With a modifier key the browser follows the link, in a new tab or window.
    if (dollId === undefined || event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    onOpenDoll(dollId);
  }

  return {
    rows: virtualizer.getVirtualItems(),
    totalHeight: virtualizer.getTotalSize(),
    containerProps: { onKeyDown: handleKeyDown, onClick: handleClick },
  };
}
