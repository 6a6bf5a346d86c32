import { create } from 'zustand';

interface SelectionState {
  isSelecting: boolean;
  selectedDollIds: ReadonlySet<string>;
}

const NO_SELECTION: SelectionState = { isSelecting: false, selectedDollIds: new Set() };

/** One selection serves both lists, because the tab bar is hidden while it lasts. */
export const useSelectionStore = create<SelectionState>(() => NO_SELECTION);

export function useIsSelecting(): boolean {
  return useSelectionStore((state) => state.isSelecting);
}

export function useIsDollSelected(dollId: string): boolean {
  return useSelectionStore((state) => state.selectedDollIds.has(dollId));
}

/** Enters selection mode with exactly `dollIds` selected. */
export function selectDolls(dollIds: readonly string[]): void {
  useSelectionStore.setState({ isSelecting: true, selectedDollIds: new Set(dollIds) });
}

export function toggleDollSelection(dollId: string): void {
  const selectedDollIds = new Set(useSelectionStore.getState().selectedDollIds);
  if (!selectedDollIds.delete(dollId)) selectedDollIds.add(dollId);
  useSelectionStore.setState({ isSelecting: true, selectedDollIds });
}

export function endSelection(): void {
  useSelectionStore.setState(NO_SELECTION);
}
