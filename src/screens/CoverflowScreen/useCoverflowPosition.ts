import type { Item } from '@vitrine/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampIndex } from './coverflowGeometry';

export const SNAP_SPRING = { stiffness: 170, damping: 26, mass: 1, overshootClamping: true };

export type CoverflowPosition = ReturnType<typeof useCoverflowPosition>;

/**
 * Tracks the carousel's position, a fractional index that lives on the UI thread. React learns only
 * the nearest index. When `items` change, the centre stays on the same doll if it is still listed.
 */
export function useCoverflowPosition(items: readonly Item[]) {
  const position = useSharedValue(0);
  const [center, setCenter] = useState({ items, index: 0, jumpCount: 0 });
  const itemCount = items.length;

  if (center.items !== items) {
    const dollId = center.items[center.index]?.dollId;
    const foundIndex = items.findIndex((item) => item.dollId === dollId);
    const index = foundIndex === -1 ? clampIndex(center.index, itemCount) : foundIndex;
    setCenter({ items, index, jumpCount: center.jumpCount + (index === center.index ? 0 : 1) });
  }

  const appliedJumpCount = useRef(0);
  useLayoutEffect(() => {
    if (appliedJumpCount.current === center.jumpCount) return;
    appliedJumpCount.current = center.jumpCount;
    position.set(center.index);
  }, [center, position]);

  function setCenterIndex(index: number) {
    setCenter((center) => (center.index === index ? center : { ...center, index }));
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (index, previousIndex) => {
      if (previousIndex === null || index === previousIndex) return;
      scheduleOnRN(setCenterIndex, clampIndex(index, itemCount));
    },
  );

  return {
    position,
    centerIndex: center.index,
    itemCount,
    scrollToIndex(index: number) {
      position.set(withSpring(clampIndex(index, itemCount), SNAP_SPRING));
    },
  };
}
