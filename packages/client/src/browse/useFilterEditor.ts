import {
  convertToFilterDraft,
  createBlankFilterDraft,
  DEFAULT_SORT,
  formatCount,
  parseFilterDraft,
  type FieldName,
  type Filter,
  type FilterDraft,
  type FilterDraftResult,
  type ItemQuery,
  type ItemStatus,
} from '@vitrine/domain';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../hooks/ClientProvider';
import { useVisibleItems } from './queryHooks';

/** "2" on the way to "200" is not yet a reversed range, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 600;

/** A new row takes the first of these fields that no row has. */
const COMMON_FIELD_NAMES: FieldName[] = ['brand', 'year', 'condition', 'storageLocation'];

interface DraftRow {
  id: number;
  draft: FilterDraft;
  /** Increases when the draft's text changes other than by typing. */
  revision: number;
}

export interface FilterEditorRow extends DraftRow {
  error: Extract<FilterDraftResult, { kind: 'invalid' }> | null;
}

export type FilterEditor = ReturnType<typeof useFilterEditor>;

function getNextRowId(rows: readonly DraftRow[]): number {
  return (rows.at(-1)?.id ?? -1) + 1;
}

function createBlankRow(rows: readonly DraftRow[]): DraftRow {
  const field = COMMON_FIELD_NAMES.find((name) => rows.every(({ draft }) => draft.field !== name));
  return { id: getNextRowId(rows), draft: createBlankFilterDraft(field ?? 'title'), revision: 0 };
}

/** Edits a copy of the filters and sort that `query` has when the hook mounts. */
export function useFilterEditor(status: ItemStatus, query: ItemQuery) {
  const { decimalSeparator } = useSession().locale;
  const [sort, setSort] = useState(query.sort);
  const [isTyping, setIsTyping] = useState(false);
  const [rows, setRows] = useState<DraftRow[]>(() =>
    query.filters.length === 0
      ? [createBlankRow([])]
      : query.filters.map((filter, id) => ({
          id,
          draft: convertToFilterDraft(filter, decimalSeparator),
          revision: 0,
        })),
  );

  useEffect(() => {
    if (!isTyping) return;
    const timer = setTimeout(() => setIsTyping(false), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTyping, rows]);

  const results = useMemo(
    () => rows.map(({ draft }) => parseFilterDraft(draft, decimalSeparator)),
    [rows, decimalSeparator],
  );
  const validFilters = useMemo(
    () => results.flatMap((result) => (result.kind === 'valid' ? [result.filter] : [])),
    [results],
  );
  const isValid = results.every((result) => result.kind !== 'invalid');
  // The count keeps the applied sort, so the shared index does not sort again.
  const resultCount = useVisibleItems(status, { ...query, filters: validFilters }).length;

  function replaceDraft(id: number, draft: FilterDraft): void {
    setRows((rows) =>
      rows.map((row) => (row.id === id ? { id, draft, revision: row.revision + 1 } : row)),
    );
  }

  return {
    rows: rows.map((row, index): FilterEditorRow => {
      const result = results[index];
      return { ...row, error: result?.kind === 'invalid' && !isTyping ? result : null };
    }),
    /** Null while a row is invalid. Blank rows are left out. */
    filters: isValid ? validFilters : null,
    sort,
    setSort,
    applyLabel: isValid ? `Show ${formatCount(resultCount, 'doll')}` : 'Show dolls',

    addFilter: () => setRows((rows) => [...rows, createBlankRow(rows)]),
    removeFilter: (id: number) => setRows((rows) => rows.filter((row) => row.id !== id)),
    setFilterField: (id: number, field: FieldName) =>
      replaceDraft(id, createBlankFilterDraft(field)),
    replaceFilter: (id: number, filter: Filter) =>
      replaceDraft(id, convertToFilterDraft(filter, decimalSeparator)),

    updateFilter(id: number, changes: Partial<Omit<FilterDraft, 'field'>>): void {
      setIsTyping(true);
      setRows((rows) =>
        rows.map((row) => (row.id === id ? { ...row, draft: { ...row.draft, ...changes } } : row)),
      );
    },

    reset(): void {
      setRows((rows) => [{ ...createBlankRow([]), id: getNextRowId(rows) }]);
      setSort(DEFAULT_SORT);
    },
  };
}
