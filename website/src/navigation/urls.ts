import {
  DEFAULT_SORT,
  filterSchema,
  LIST_NAMES,
  sortSchema,
  viewModeSchema,
  type ItemQuery,
  type ItemStatus,
  type ViewMode,
} from '@vitrine/domain';
import { attempt, isEqual } from 'es-toolkit';

export const SEARCH_TEXT_PARAMETER = 'q';
/** The URL follows typing after this pause, since Safari throws on frequent history updates. */
export const URL_UPDATE_DELAY_MS = 300;

/** The state of a list page that its URL holds. */
export interface ListState extends ItemQuery {
  /** Null selects the view that is saved in the profile. */
  viewMode: ViewMode | null;
  /** The doll whose detail panel is open. */
  dollId: string | null;
}

export function createListUrl(status: ItemStatus, state: Partial<ListState> = {}): string {
  const { searchText, filters = [], sort = DEFAULT_SORT, viewMode, dollId } = state;
  const parameters = new URLSearchParams();
  if (viewMode) parameters.set('view', viewMode);
  if (searchText) parameters.set(SEARCH_TEXT_PARAMETER, searchText);
  for (const filter of filters) parameters.append('filter', JSON.stringify(filter));
  if (!isEqual(sort, DEFAULT_SORT)) {
    parameters.set('sort', sort.field);
    parameters.set('direction', sort.direction);
  }
  if (dollId) parameters.set('doll', dollId);

  const path = `/${LIST_NAMES[status]}`;
  return parameters.size === 0 ? path : `${path}?${parameters}`;
}

export function createAddDollUrl(status: ItemStatus, searchText = ''): string {
  const path = `${createListUrl(status)}/add`;
  const parameters = new URLSearchParams({ [SEARCH_TEXT_PARAMETER]: searchText });
  return searchText === '' ? path : `${path}?${parameters}`;
}

/** An invalid parameter, as in a truncated bookmark, falls back to its default. */
export function parseListState(parameters: URLSearchParams): ListState {
  const sort = { field: parameters.get('sort'), direction: parameters.get('direction') };
  return {
    searchText: parameters.get(SEARCH_TEXT_PARAMETER) ?? '',
    filters: parameters.getAll('filter').flatMap((filterJson) => {
      const [, filter] = attempt(() => filterSchema.parse(JSON.parse(filterJson)));
      return filter ?? [];
    }),
    sort: sortSchema.safeParse(sort).data ?? DEFAULT_SORT,
    viewMode: viewModeSchema.safeParse(parameters.get('view')).data ?? null,
    dollId: parameters.get('doll'),
  };
}
