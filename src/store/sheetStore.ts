import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The IDs of the open sheets, from the bottom of the stack to its top. */
const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function useIsSheetOpen(): boolean {
  return useSheetStack(({ sheetIds }) => sheetIds.length > 0);
}

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const sheetId = useId();
  useEffect(() => {
    useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStack.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);
  const isCovered = useSheetStack(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  return { isCovered };
}
