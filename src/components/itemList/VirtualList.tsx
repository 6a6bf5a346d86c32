import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { sizes, spacing } from '@vitrine/theme';
import type { Ref } from 'react';
import type { ScrollAnchorProps } from './useScrollAnchor';

/** Lets the last row scroll clear of the floating button. */
export const LIST_BOTTOM_PADDING = sizes.floatingButton + 2 * spacing.lg;
/** About one shelf beyond each edge. Every mounted row renders again on each keystroke. */
const DRAW_DISTANCE = 200;
/** Rows are keyed by index, and a newly added doll must appear instead of being scrolled past. */
const NO_POSITION_CORRECTION = { disabled: true };

/** The FlashList settings that Library and List share. */
export function VirtualList<Row>({ listRef, ...props }: FlashListProps<Row> & ScrollAnchorProps) {
  return (
    <FlashList
      ref={listRef as Ref<FlashListRef<Row>>}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_CORRECTION}
      {...props}
    />
  );
}
