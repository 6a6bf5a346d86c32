import { useProfile } from '@vitrine/client';
import type { ItemQuery, ItemStatus } from '@vitrine/domain';
import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import { useNavigate, useSearchParams } from 'react-router';
import { useUrlSearchText } from '../../hooks/useUrlSearchText';
import { createListUrl, parseListState, type ListState } from '../../navigation/urls';

/** Reads the state of a list page from the URL. Each update is a new history entry. */
export function useListState(status: ItemStatus) {
  const navigate = useNavigate();
  const profile = useProfile();
  const [parameters] = useSearchParams();
  const [searchText, setSearchText] = useUrlSearchText();
  const urlState = parseListState(parameters);
  const viewMode = urlState.viewMode ?? profile.viewMode;
  const { dollId } = urlState;

  // Memoized by value, so that opening a doll does not filter and sort the list again.
  const queryJson = JSON.stringify({ ...omit(urlState, ['viewMode', 'dollId']), searchText });
  const query = useMemo(() => JSON.parse(queryJson) as ItemQuery, [queryJson]);

  async function updateState(changes: Partial<ListState>) {
    const state = { ...query, viewMode, dollId };
    // Completes the current entry first, so that Back restores its view and its latest text.
    if (urlState.searchText !== searchText || (changes.viewMode && urlState.viewMode === null)) {
      await navigate(createListUrl(status, state), { replace: true });
    }
    await navigate(createListUrl(status, { ...state, ...changes }));
  }

  return { query, viewMode, dollId, setSearchText, updateState };
}
