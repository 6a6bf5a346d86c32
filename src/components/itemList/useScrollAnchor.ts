import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export interface ScrollAnchorProps {
  listRef: RefObject<FlashListRef<never> | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLoad: () => void;
}

/**
 * Keeps the same doll at the top when one list replaces another, after a rotation or a change of
 * view, and scrolls to the top when `resetKey` changes.
 */
export function useScrollAnchor(itemsPerRow: number, resetKey: unknown): ScrollAnchorProps {
  const listRef = useRef<FlashListRef<never>>(null);
  /** The index of the first visible item. Its fraction makes a round trip exact. */
  const anchorRef = useRef(0);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    if (anchorRef.current > 0) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    anchorRef.current = 0;
  }, [resetKey]);

  return {
    listRef,
    onScroll({ nativeEvent }) {
      const list = listRef.current;
      const rowIndex = list?.getFirstVisibleIndex() ?? 0;
      const row = list?.getLayout(rowIndex);
      if (!list || !row?.height) return;
      const offsetInRow = nativeEvent.contentOffset.y - list.getFirstItemOffset() - row.y;
      anchorRef.current = (rowIndex + offsetInRow / row.height) * itemsPerRow;
    },
    onLoad() {
      const list = listRef.current;
      const rowPosition = anchorRef.current / itemsPerRow;
      const index = Math.floor(rowPosition);
      const row = list?.getLayout(index);
      if (!list || !row || rowPosition <= 0) return;
      const viewOffset = (rowPosition - index) * row.height;
      void list.scrollToIndex({ index, viewOffset, animated: false });
    },
  };
}
